import { useState } from 'react';
import { ConfirmSheet, OptionList, useChoiceOptions } from '../../../components';
import { useLocale, useServices } from '../../../hooks';
import { getChatsPath } from '../store/scopeSync';

/** A member can leave a closing note. A wali, who passes `wardName`, cannot write. */
export function EndChatSheet({ scope, chat, wardName, onClose }) {
  const { t } = useLocale();
  const { api, chats } = useServices();
  const notes = useChoiceOptions('closingNote');
  const [closingNote, setClosingNote] = useState(null);
  const values = { name: chat.partner.firstName, wardName };

  async function endChat() {
    await api.post(`${getChatsPath(scope)}/${chat.id}/end`, { closingNote });
    await chats.getSync(scope).reloadChat(chat.id);
  }

  return (
    <ConfirmSheet
      isDanger
      title={wardName ? t('waliView.endTitle', values) : t('chat.endTitle', values)}
      message={wardName ? t('waliView.endMessage') : t('chat.endMessage')}
      confirmLabel={t('chat.end')}
      onConfirm={endChat}
      onClose={onClose}
    >
      {!wardName && (
        <OptionList
          label={t('chat.endMessage')}
          options={notes}
          value={closingNote}
          onChange={note => setClosingNote(note === closingNote ? null : note)}
        />
      )}
    </ConfirmSheet>
  );
}
