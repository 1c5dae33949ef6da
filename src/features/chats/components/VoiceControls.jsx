import { LIMITS, SECOND_MS } from '@rifqa/rules';
import { useState } from 'react';
import { I18nManager } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import {
  Center,
  Flex,
  getAdjustableProps,
  IconButton,
  Row,
  Spinner,
  Text,
  useScrubGesture,
} from '../../../components';
import { useAction, useLocale, useServices } from '../../../hooks';
import { TOUCH_TARGET } from '../../../theme';
import { getMessageKey } from '../store/messageKey';
import { Waveform } from './Waveform';

const SEEK_STEP_MS = 5 * SECOND_MS;
const FLAT_WAVEFORM = Array(LIMITS.waveformBars).fill(0);

export const ControlArea = styled(Center)`
  min-width: ${TOUCH_TARGET}px;
  min-height: ${TOUCH_TARGET}px;
`;

export function VoiceControls({ message, isOnColor, children }) {
  const { t, formatDuration } = useLocale();
  const { voicePlayer } = useServices();
  const isCurrent = state => state.noteId === getMessageKey(message);
  const status = useStore(voicePlayer.store, state => (isCurrent(state) ? state.status : 'paused'));
  const positionMs = useStore(voicePlayer.store, state =>
    isCurrent(state) ? state.positionMs : 0,
  );
  const [width, setWidth] = useState(1);
  const play = useAction(() => voicePlayer.playNote(message));
  const durationMs = message.durationSec * SECOND_MS;
  const color = isOnColor ? 'onColor' : 'deepRose';

  const seekToPosition = targetMs =>
    voicePlayer.seekNote(message, Math.min(durationMs, Math.max(0, targetMs)));
  const seekToTouch = ({ x }) =>
    seekToPosition((I18nManager.isRTL ? 1 - x / width : x / width) * durationMs);
  const scrubGesture = useScrubGesture({ onStart: seekToTouch, onMove: seekToTouch });
  const seekProps = getAdjustableProps({
    label: t('voice.note'),
    min: 0,
    max: message.durationSec,
    value: Math.floor(positionMs / SECOND_MS),
    valueText: formatDuration(positionMs),
    onStep: step => seekToPosition(positionMs + step * SEEK_STEP_MS),
  });

  return (
    <Row>
      {status === 'loading' ? (
        <ControlArea>
          <Spinner color={color} />
        </ControlArea>
      ) : (
        <IconButton
          variant={isOnColor ? 'raised' : 'solid'}
          size={TOUCH_TARGET}
          icon={status === 'playing' ? 'pause' : 'play'}
          label={status === 'playing' ? t('voice.pause') : t('voice.play')}
          onPress={status === 'playing' ? voicePlayer.pauseNote : play.run}
        />
      )}
      <GestureDetector gesture={scrubGesture}>
        <Flex
          collapsable={false}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          {...seekProps}
        >
          <Waveform
            bars={message.waveform?.length ? message.waveform : FLAT_WAVEFORM}
            progress={positionMs / durationMs}
            color={color}
            remainingColor={isOnColor ? 'softRose' : 'inactive'}
          />
        </Flex>
      </GestureDetector>
      <Text variant="small" color={isOnColor ? 'onColor' : 'textSecondary'}>
        {formatDuration(positionMs || durationMs)}
      </Text>
      {children}
    </Row>
  );
}
