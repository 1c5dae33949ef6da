import styled from 'styled-components/native';
import { Flex, IconButton } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii } from '../../../theme';
import { VoiceControls } from './VoiceControls';

const Frame = styled(Flex)`
  padding: 2px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.tint};
`;

/** A recording that stopped without being sent. It can be played first. */
export function VoiceDraft({ note, onDiscard }) {
  const { t } = useLocale();
  return (
    <>
      <IconButton icon="trash-outline" label={t('common.discard')} onPress={onDiscard} />
      <Frame testID="voice-draft">
        <VoiceControls message={{ ...note, id: note.recording.uri }} />
      </Frame>
    </>
  );
}
