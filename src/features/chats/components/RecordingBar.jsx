import { LIMITS } from '@rifqa/rules';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Flex, Icon, IconButton, Row, Text } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, spacing } from '../../../theme';
import { Waveform } from './Waveform';

const LIVE_BAR_COUNT = 20;

const LevelMeter = styled(Row)`
  flex: 1;
  min-height: 48px;
  padding: 0 ${spacing.md}px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.tint};
`;

export function RecordingBar({ recorder }) {
  const { t, formatDuration } = useLocale();
  const { phase, elapsedMs, levels } = useStore(recorder.store);
  const liveBars = [...Array(LIVE_BAR_COUNT).fill(0), ...levels]
    .slice(-LIVE_BAR_COUNT)
    .map(level => level * LIMITS.waveformPeak);

  return (
    <>
      {phase === 'locked' && (
        <IconButton
          icon="trash-outline"
          label={t('common.discard')}
          onPress={recorder.discardRecording}
        />
      )}
      <LevelMeter>
        <Icon name="ellipse" size={12} color="rose" />
        <Text role="timer" weight="bold" color="deepRose" style={{ flexShrink: 0 }}>
          {formatDuration(elapsedMs)}
        </Text>
        <Flex>
          <Waveform bars={liveBars} color="rose" />
        </Flex>
        {phase === 'held' && (
          <>
            <Icon name="chevron-back" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('voice.slideToCancel')}
            </Text>
          </>
        )}
      </LevelMeter>
    </>
  );
}
