import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  Notice,
  ScrollScreen,
  showBanner,
  TitleBlock,
} from '../../../components';
import { useLocale, useServices } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { InvitationPanel } from '../components/InvitationPanel';

export function Handover() {
  const { t } = useLocale();
  const { api, session } = useServices();
  const { path, firstName: name, context } = useActiveProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const values = { name, context };

  async function confirmHandover(email) {
    await api.post(`${path}/handover`, { email });
    showBanner({ title: t('family.handedOver', values) });
    await session.refreshAccount();
  }

  const renderAccepted = ({ email }) => (
    <>
      <Notice tone="verified" icon="checkmark-circle" message={t('family.acceptedBy', { email })} />
      <Button
        variant="gradient"
        label={t('family.confirmHandover')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('family.handOver', values)}
          message={t('family.confirmHandoverMessage', { ...values, email })}
          confirmLabel={t('family.confirmHandover')}
          onConfirm={() => confirmHandover(email)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );

  return (
    <ScrollScreen>
      <TitleBlock
        title={t('family.handOver', values)}
        subtitle={t('family.handoverMessage', values)}
      />
      <InvitationPanel kind="handover" renderAccepted={renderAccepted} />
    </ScrollScreen>
  );
}
