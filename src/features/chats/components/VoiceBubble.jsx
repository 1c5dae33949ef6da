import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Tag, Touchable } from '../../../components';
import { useLocale, useServices } from '../../../hooks';
import { Bubble } from './Bubble';
import { ControlArea, VoiceControls } from './VoiceControls';

const Frame = styled(Bubble)`
  width: 304px;
  max-width: 94%;
  padding: 6px 8px;
`;

function SpeedButton() {
  const { t, formatNumber } = useLocale();
  const { voicePlayer } = useServices();
  const rateText = `${formatNumber(useStore(voicePlayer.store, state => state.rate))}×`;
  return (
    <ControlArea
      as={Touchable}
      aria-label={`${t('voice.speed')}: ${rateText}`}
      onPress={voicePlayer.cycleRate}
    >
      <Tag tone="white" label={rateText} />
    </ControlArea>
  );
}

export const VoiceBubble = ({ message, isOwn }) => (
  <Frame $isOwn={isOwn}>
    <VoiceControls message={message} isOnColor={isOwn}>
      <SpeedButton />
    </VoiceControls>
  </Frame>
);
