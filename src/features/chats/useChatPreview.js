import { isBlank, SECOND_MS } from '@rifqa/rules';
import { useLocale } from '../../hooks';
import { describeEnding } from './describeEnding';
import { useDraft, useOutboxEntries } from './useChats';

const ICONS_BY_MESSAGE_TYPE = { photo: 'image', voice: 'mic' };

export function useChatPreview(chat, wardName) {
  const { t, formatDuration, formatFacts } = useLocale();
  const unsentEntry = useOutboxEntries(chat.profileId, chat.id).at(-1);
  const draft = useDraft(chat);

  function describeContent({ type, text, notice, durationSec }) {
    if (type === 'notice') return t(`chat.notices.${notice}`);
    if (type === 'photo') return t('photos.photo');
    if (type === 'text') return text;
    return formatFacts([t('voice.note'), durationSec && formatDuration(durationSec * SECOND_MS)]);
  }

  if (unsentEntry && !wardName) {
    const text = describeContent(unsentEntry);
    return unsentEntry.status === 'failed'
      ? { icon: 'alert-circle', color: 'danger', text: formatFacts([t('chat.notSent'), text]) }
      : { icon: 'time-outline', text: formatFacts([t('chat.waiting'), text]) };
  }
  if (chat.state === 'ended') {
    return { icon: 'lock-closed', text: describeEnding(t, chat, wardName) };
  }
  if ((draft.voiceNote || !isBlank(draft.text)) && !wardName) {
    const text = draft.voiceNote
      ? describeContent({ ...draft.voiceNote, type: 'voice' })
      : draft.text;
    return { icon: 'create-outline', color: 'deepRose', text };
  }

  const { type, senderProfileId } = chat.lastMessage;
  const text = describeContent(chat.lastMessage);
  return type === 'text' && senderProfileId === chat.profileId
    ? { sender: t('chats.sender', { name: wardName ?? t('common.you') }), text }
    : { icon: ICONS_BY_MESSAGE_TYPE[type], text };
}
