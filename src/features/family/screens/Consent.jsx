import { EmptyState, ScrollScreen, TitleBlock } from '../../../components';
import { useLocale } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { InvitationPanel } from '../components/InvitationPanel';

export function Consent() {
  const { t } = useLocale();
  const { firstName: name, context, isConfirmed } = useActiveProfile();
  const values = { name, context };

  return (
    <ScrollScreen>
      {isConfirmed ? (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('family.confirmedBy', values)}
          message={t('family.confirmedMessage')}
        />
      ) : (
        <>
          <TitleBlock
            title={t('family.askToConfirm', values)}
            subtitle={t('family.consentMessage', values)}
          />
          <InvitationPanel kind="consent" />
        </>
      )}
    </ScrollScreen>
  );
}
