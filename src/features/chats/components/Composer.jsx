import { countCharacters, isBlank, LIMITS, normalizeText } from '@rifqa/rules';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Column, IconButton, Row, Text, TextInput, Touchable } from '../../../components';
import { useAction, useLocale, useServices, useSheet } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { PermissionSheet } from '../../media';
import { useSendMessage } from '../useSendMessage';
import { useTypingSignal } from '../useTyping';
import { useVoiceRecorder } from '../useVoiceRecorder';
import { PhotoSender } from './PhotoSender';
import { GradientDisc, RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';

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

function useDraft({ id: chatId, profileId }) {
  const { drafts } = useServices().chats;
  const selectDraft = state => state[profileId]?.[chatId] ?? '';
  return {
    draft: useStore(drafts, selectDraft),
    getDraft: () => selectDraft(drafts.getState()),
    setDraft: text =>
      drafts.setState(state => ({
        [profileId]: { ...state[profileId], [chatId]: text || undefined },
      })),
  };
}

export function Composer({ chat }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { voicePlayer } = useServices();
  const sheet = useSheet();
  const { draft, getDraft, setDraft } = useDraft(chat);
  const signalTyping = useTypingSignal(chat);
  const { assertOnline, sendText, sendPhoto, sendVoiceNote } = useSendMessage(chat);
  const { recorder, phase } = useVoiceRecorder({
    onRecorded: sendVoiceNote,
    onDenied: () => sheet.open('microphone'),
  });
  const isTooLong = countCharacters(draft) > LIMITS.messageLength;
  const canSend = phase === 'idle' ? !isBlank(draft) : phase !== 'held';

  const queueText = useAction(sendText);
  const choosePhoto = useAction(() => {
    assertOnline();
    sheet.open('photo');
  });
  const startRecording = useAction(startPhase => {
    assertOnline();
    voicePlayer.stopPlayback();
    recorder.startRecording(startPhase);
  });

  // Reads the store and not `draft`, so that a second tap before the next render finds it empty.
  function sendDraft() {
    const text = normalizeText(getDraft());
    if (isBlank(text) || isTooLong) return;
    queueText.run(text);
    setDraft('');
  }

  function changeDraft(text) {
    setDraft(text);
    signalTyping();
  }

  return (
    <Frame style={{ marginBottom: insets.bottom }}>
      {isTooLong && (
        <Text role="alert" variant="small" color="danger">
          {`${t('errors.too_long')} ${t('common.fraction', { number: countCharacters(draft), total: LIMITS.messageLength })}`}
        </Text>
      )}
      <Controls>
        {phase === 'idle' ? (
          <>
            <IconButton
              icon="camera-outline"
              label={t('chat.sendPhoto')}
              onPress={choosePhoto.run}
            />
            <Input
              multiline
              aria-label={t('chat.message')}
              placeholder={t('chat.message')}
              value={draft}
              onChangeText={changeDraft}
            />
          </>
        ) : (
          <RecordingBar recorder={recorder} />
        )}
        {canSend ? (
          <Touchable
            aria-label={t('common.send')}
            onPress={phase === 'idle' ? sendDraft : recorder.sendRecording}
          >
            <GradientDisc icon="send" />
          </Touchable>
        ) : (
          <RecordButton
            recorder={recorder}
            isHeld={phase === 'held'}
            onStart={startRecording.run}
          />
        )}
      </Controls>
      {sheet.name === 'photo' && <PhotoSender onSend={sendPhoto} onClose={sheet.close} />}
      {sheet.name === 'microphone' && (
        <PermissionSheet permission="microphone" onClose={sheet.close} />
      )}
    </Frame>
  );
}
