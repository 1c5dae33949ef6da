import { invitationSchema } from '@rifqa/rules';
import { Column, Notice, QueryView, showBanner, SubmitButton } from '../../../components';
import { useApiQuery, useLocale, useSchemaForm, useServices } from '../../../hooks';
import {
  CancelInvitationButton,
  InvitationFields,
  ResendInvitationButton,
  useActiveProfile,
} from '../../session';

/** Sends, resends and cancels the emailed invitation of one `kind` to the profile's subject. */
export function InvitationPanel({ kind, renderAccepted }) {
  const { t, language } = useLocale();
  const { api } = useServices();
  const profile = useActiveProfile();
  const query = useApiQuery(`${profile.path}/invitations`, { staleTime: 0 });
  const path = `${profile.path}/invitations/${kind}`;

  async function sendInvitation(invitation) {
    await api.put(path, invitation);
    await query.refetch();
    showBanner({ icon: 'mail-outline', title: t('invitation.sent') });
  }

  const form = useSchemaForm({
    schema: invitationSchema,
    defaultValues: { email: '', language },
    onSubmit: sendInvitation,
  });

  async function cancelInvitation() {
    await api.delete(path);
    await query.refetch();
  }

  const renderForm = () => (
    <Column $gap={20}>
      <InvitationFields
        control={form.control}
        emailLabel={t('family.email', { name: profile.firstName })}
      />
      <SubmitButton form={form} label={t('invitation.send')} />
    </Column>
  );

  const renderStatus = invitation => (
    <Column $gap={12}>
      {invitation.isAccepted ? (
        renderAccepted(invitation)
      ) : (
        <>
          <Notice
            tone="paid"
            icon="time-outline"
            message={t('invitation.waiting', { email: invitation.email })}
          />
          <ResendInvitationButton onResend={() => sendInvitation(invitation)} />
        </>
      )}
      <CancelInvitationButton onCancel={cancelInvitation} />
    </Column>
  );

  return (
    <QueryView query={query}>
      {invitations => (invitations[kind] ? renderStatus(invitations[kind]) : renderForm())}
    </QueryView>
  );
}
