import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showBanner } from '../../components';
import { useIsForeground, useLocale, usePlatform } from '../../hooks';
import { createVoiceRecorder } from './store/voiceRecorder';

/** A recorder for one chat. The microphone stops whenever the chat leaves the screen. */
export function useVoiceRecorder({ onRecorded, onDenied }) {
  const { t } = useLocale();
  const platform = usePlatform();
  const isFocused = useIsFocused();
  const isOnScreen = useIsForeground() && isFocused;
  const [recorder] = useState(() =>
    createVoiceRecorder({
      recorder: platform.recorder,
      permissions: platform.permissions,
      onRecorded,
      onDenied,
      onError: () => showBanner({ icon: 'mic-off-outline', title: t('voice.failed') }),
    }),
  );

  useEffect(() => {
    if (!isOnScreen) recorder.stopAndKeep();
  }, [recorder, isOnScreen]);

  useEffect(
    () => () => {
      recorder.discardRecording();
    },
    [recorder],
  );

  return { recorder, phase: useStore(recorder.store, state => state.phase) };
}
