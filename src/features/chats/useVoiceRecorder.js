import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showBanner } from '../../components';
import { useLocale, usePlatform, useServices } from '../../hooks';
import { createVoiceRecorder } from './store/voiceRecorder';
import { useIsOnScreen } from './useIsOnScreen';

/**
 * A recorder for one chat. It stops and keeps its note when the chat leaves the screen, or when
 * playback takes over the phone's audio session.
 */
export function useVoiceRecorder({ onRecorded, onSend, onDenied }) {
  const { t } = useLocale();
  const platform = usePlatform();
  const isPlayerIdle = useStore(
    useServices().voicePlayer.store,
    ({ status }) => status === 'paused',
  );
  const canRecord = useIsOnScreen() && isPlayerIdle;
  const [recorder] = useState(() =>
    createVoiceRecorder({
      recorder: platform.recorder,
      permissions: platform.permissions,
      onRecorded,
      onSend,
      onDenied,
      onError: () => showBanner({ icon: 'mic-off-outline', title: t('voice.failed') }),
    }),
  );

  useEffect(() => {
    if (!canRecord) return undefined;
    return () => {
      recorder.keepRecording();
    };
  }, [recorder, canRecord]);

  return { recorder, phase: useStore(recorder.store, state => state.phase) };
}
