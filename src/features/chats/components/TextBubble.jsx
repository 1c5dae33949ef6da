import { useState } from 'react';
import { ListRow, Sheet, showBanner, Touchable, UserText } from '../../../components';
import { useLocale, usePlatform } from '../../../hooks';
import { Bubble } from './Bubble';

export function TextBubble({ message, isOwn }) {
  const { t, formatDateTime } = useLocale();
  const { device } = usePlatform();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);

  function copyText() {
    device.copyText(message.text);
    setIsMenuOpen(false);
    showBanner({ icon: 'copy-outline', title: t('chat.copied') });
  }

  return (
    <>
      <Bubble as={Touchable} $isOwn={isOwn} onPress={openMenu} onLongPress={openMenu}>
        <UserText color={isOwn ? 'onColor' : 'text'}>{message.text}</UserText>
      </Bubble>
      {isMenuOpen && (
        <Sheet
          title={message.sentAt ? formatDateTime(message.sentAt) : t('chat.message')}
          onClose={() => setIsMenuOpen(false)}
        >
          <ListRow icon="copy-outline" label={t('chat.copy')} onPress={copyText} />
        </Sheet>
      )}
    </>
  );
}
