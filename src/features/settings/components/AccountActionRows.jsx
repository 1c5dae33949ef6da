import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet, ListRow, ListSection, showBanner } from '../../../components';
import { useLocale, useServices, useSheet } from '../../../hooks';
import { useAccount } from '../../session';

/** Export, sign out and deletion, which are available even to a suspended account. */
export function AccountActionRows() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { api, session } = useServices();
  const { email } = useAccount();
  const sheet = useSheet();

  async function requestExport() {
    await api.post('/account/export');
    showBanner({ icon: 'mail-outline', title: t('verifyEmail.title') });
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon="download-outline"
          label={t('settings.export')}
          onPress={() => sheet.open('export')}
        />
        <ListRow
          icon="log-out-outline"
          label={t('settings.signOut')}
          description={email}
          onPress={() => sheet.open('signOut')}
        />
        <ListRow
          isDanger
          icon="trash-outline"
          label={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      {sheet.name === 'export' && (
        <ConfirmSheet
          title={t('settings.export')}
          message={t('settings.exportMessage', { email })}
          confirmLabel={t('auth.sendLink')}
          onConfirm={requestExport}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'signOut' && (
        <ConfirmSheet
          title={t('settings.signOut')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={session.signOut}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
