import { countCharacters, isBlank, LIMITS } from '@rifqa/rules';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {
  AbsoluteFill,
  Column,
  Flex,
  IconButton,
  Row,
  Text,
  TextInput,
  Touchable,
} from '../../../components';
import { useAction, useLocale, useServices, useSheet } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { PermissionSheet } from '../../media';
import { isTooLong } from '../store/drafts';
import { useComposer } from '../useComposer';
import { useVoiceRecorder } from '../useVoiceRecorder';
import { GradientIcon } from './GradientIcon';
import { PhotoSender } from './PhotoSender';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { VoiceDraft } from './VoiceDraft';

const Frame = styled(Column)`
  padding: 10px ${spacing.md}px;
  border-top-width: 1px;
  border-top-color: ${colors.hairline};
`;

const Controls = styled(Row)`
  align-items: flex-end;
`;

const Input = styled(TextInput)`
  flex: 1;
  min-height: 48px;
  max-height: 140px;
  padding: 13px 18px;
  border-radius: 24px;
  background-color: ${colors.fill};
`;

// Unmounting the input would close the keyboard and move the record button from under the finger.
const InputCover = styled(AbsoluteFill)`
  flex-direction: row;
  align-items: flex-end;
  background-color: ${colors.surface};
`;

export function Composer({ chat }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { voicePlayer } = useServices();
  const sheet = useSheet();
  const composer = useComposer(chat);
  const { text, voiceNote } = composer.draft;
  const { recorder, phase } = useVoiceRecorder({
    onRecorded: composer.keepVoiceNote,
    onSend: composer.sendVoiceNote,
    onDenied: () => sheet.open('microphone'),
  });
  const isRecording = phase !== 'idle';
  const isInputCovered = isRecording || voiceNote !== null;
  const canSend = isRecording ? phase === 'locked' : voiceNote !== null || !isBlank(text);
  const sendDraft = voiceNote ? composer.sendVoiceNote : composer.sendText;

  const choosePhoto = useAction(() => {
    composer.assertOnline();
    sheet.open('photo');
  });
  const startRecording = useAction(startPhase => {
    composer.assertOnline();
    voicePlayer.stopPlayback();
    recorder.startRecording(startPhase);
  });

  return (
    <Frame style={{ marginBottom: insets.bottom }}>
      {isTooLong(text) && (
        <Text role="alert" variant="small" color="danger">
          {`${t('errors.too_long')} ${t('common.fraction', { number: countCharacters(text), total: LIMITS.messageLength })}`}
        </Text>
      )}
      <Controls>
        <Flex>
          <Controls aria-hidden={isInputCovered} collapsable={false}>
            <IconButton
              icon="camera-outline"
              label={t('chat.sendPhoto')}
              onPress={choosePhoto.run}
            />
            <Input
              multiline
              aria-label={t('chat.message')}
              placeholder={t('chat.message')}
              value={text}
              onChangeText={composer.changeText}
            />
          </Controls>
          {isInputCovered && (
            <InputCover>
              {isRecording ? (
                <RecordingBar recorder={recorder} />
              ) : (
                <VoiceDraft note={voiceNote} onDiscard={composer.discardVoiceNote} />
              )}
            </InputCover>
          )}
        </Flex>
        {canSend ? (
          <Touchable
            aria-label={t('common.send')}
            onPress={isRecording ? recorder.sendRecording : sendDraft}
          >
            <GradientIcon icon="send" />
          </Touchable>
        ) : (
          <RecordButton
            recorder={recorder}
            isHeld={phase === 'held'}
            onStart={startRecording.run}
          />
        )}
      </Controls>
      {sheet.name === 'photo' && <PhotoSender onSend={composer.sendPhoto} onClose={sheet.close} />}
      {sheet.name === 'microphone' && (
        <PermissionSheet permission="microphone" onClose={sheet.close} />
      )}
    </Frame>
  );
}
