import { LIMITS, waliInvitationSchema } from '@rifqa/rules';
import { useState } from 'react';
import {
  Button,
  EmptyState,
  QueryView,
  ScrollScreen,
  Sheet,
  showBanner,
  SubmitButton,
} from '../../../components';
import { useApiQuery, useLocale, useSchemaForm, useServices } from '../../../hooks';
import { useActiveProfile } from '../../session';
import { WaliExplanation, WaliFields } from '../components/WaliFields';
import { WaliLinkCard } from '../components/WaliLinkCard';

export function WaliManagement() {
  const { t, language } = useLocale();
  const { api } = useServices();
  const { path: profilePath, context } = useActiveProfile();
  const path = `${profilePath}/walis`;
  const query = useApiQuery(path, { staleTime: 0 });
  const [isInviting, setIsInviting] = useState(false);
  const openLinks = query.data?.items.filter(link => link.state !== 'revoked' && !link.isExpired);

  async function inviteWali(invitation) {
    await api.post(path, invitation);
    await query.refetch();
    showBanner({ icon: 'mail-outline', title: t('invitation.sent') });
  }

  async function endLink(link) {
    await api.delete(`${path}/${link.id}`);
    await query.refetch();
  }

  const form = useSchemaForm({
    schema: waliInvitationSchema,
    defaultValues: { name: '', email: '', language },
    async onSubmit(invitation) {
      await inviteWali(invitation);
      setIsInviting(false);
      form.reset();
    },
  });

  const renderLinks = ({ items }) =>
    items.length > 0 ? (
      items.map(link => (
        <WaliLinkCard key={link.id} link={link} onInvite={inviteWali} onEnd={endLink} />
      ))
    ) : (
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('wizard.wali.title', { context })}
        message={t('wizard.wali.subtitle', { context })}
      />
    );

  return (
    <ScrollScreen
      title={t('wali.title')}
      footer={
        openLinks?.length < LIMITS.walisPerProfile && (
          <Button label={t('wali.invite')} onPress={() => setIsInviting(true)} />
        )
      }
    >
      <QueryView query={query}>{renderLinks}</QueryView>
      <WaliExplanation />
      {isInviting && (
        <Sheet
          title={t('wali.invite')}
          footer={<SubmitButton form={form} variant="gradient" label={t('invitation.send')} />}
          onClose={() => setIsInviting(false)}
        >
          <WaliFields control={form.control} />
        </Sheet>
      )}
    </ScrollScreen>
  );
}
