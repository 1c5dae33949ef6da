import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, Sheet } from '../../../components';
import { useLocale } from '../../../hooks';

/** Explains a Premium-only feature and links to the paywall. */
export function UpgradeSheet({ title, message, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  function openPaywall() {
    onClose();
    navigation.navigate('Premium');
  }

  const footer = (
    <>
      <Button
        variant="gradient"
        icon="diamond-outline"
        label={t('premium.upgrade')}
        onPress={openPaywall}
      />
      <Button isCompact variant="plain" label={t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet label={title} footer={footer} onClose={onClose}>
      <EmptyState icon="diamond-outline" title={title} message={message} />
    </Sheet>
  );
}
