import { PUBLIC } from '../../http/authorize.js';
import { handleForm } from '../../pages/pageSupport.js';
import { authenticateInvitee, buildInviteeForm } from '../accounts/invitees.js';
import { confirmProfile, takeDownProfile } from './consent.js';
import { acceptHandover } from './handover.js';
import { describeSubject, requireInvitation } from './invitations.js';

export async function registerFamilyPages(app, { services }) {
  app.get('/consent/:token', PUBLIC, async ({ params: { token } }, reply) => {
    const invitation = await requireInvitation(services, 'consent', token);
    return reply.sendPage({
      name: 'consent',
      language: invitation.language,
      values: describeSubject(invitation),
      forms: [
        { action: `/consent/${token}/confirm`, button: 'confirmProfile' },
        { action: `/consent/${token}/take-down`, button: 'takeDown', style: 'soft' },
      ],
    });
  });

  app.post('/consent/:token/confirm', PUBLIC, async ({ params }, reply) => {
    const { language } = await confirmProfile(services, params.token);
    return reply.sendPage({ name: 'profileConfirmed', language });
  });

  app.post('/consent/:token/take-down', PUBLIC, async ({ params }, reply) => {
    const { language } = await takeDownProfile(services, params.token);
    return reply.sendPage({ name: 'profileTakenDown', language });
  });

  async function buildHandoverPage(token) {
    const invitation = await requireInvitation(services, 'handover', token);
    const { email, language } = invitation;
    const values = { ...describeSubject(invitation), email };
    return { name: 'handover', language, values, forms: [await buildInviteeForm(services, email)] };
  }

  app.get('/handover/:token', PUBLIC, async ({ params }, reply) =>
    reply.sendPage(await buildHandoverPage(params.token)),
  );

  app.post('/handover/:token', PUBLIC, async ({ params, body }, reply) => {
    const page = await buildHandoverPage(params.token);
    return handleForm(reply, page, async () => {
      const invitee = { email: page.values.email, language: page.language, role: 'member' };
      const account = await authenticateInvitee(services, invitee, body);
      await acceptHandover(services, params.token, account.id);
      return { name: 'handoverAccepted', values: page.values, showsStoreLinks: true };
    });
  });
}
