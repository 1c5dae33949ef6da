import sql from 'sql-template-tag';
import { PUBLIC } from '../../http/authorize.js';
import { handleForm } from '../../pages/pageSupport.js';
import { authenticateInvitee, buildInviteeForm } from '../accounts/invitees.js';
import { acceptWaliInvitation, requireWaliInvitation } from './invitations.js';
import { endWaliLinks } from './links.js';

export async function registerWaliPages(app, { services }) {
  async function loadInvitationPage(token) {
    const invitation = await requireWaliInvitation(services, token);
    const { language, waliEmail: email, wardName: name } = invitation;
    const forms = [
      await buildInviteeForm(services, email),
      { action: `/wali-invitation/${token}/decline`, button: 'decline', style: 'plain' },
    ];
    return {
      invitation,
      page: { name: 'waliInvitation', language, values: { name, email }, forms },
    };
  }

  app.get('/wali-invitation/:token', PUBLIC, async ({ params }, reply) => {
    const { page } = await loadInvitationPage(params.token);
    return reply.sendPage(page);
  });

  app.post('/wali-invitation/:token', PUBLIC, async ({ params, body }, reply) => {
    const { invitation, page } = await loadInvitationPage(params.token);
    return handleForm(reply, page, async () => {
      const invitee = { email: invitation.waliEmail, language: invitation.language, role: 'wali' };
      const account = await authenticateInvitee(services, invitee, body);
      await acceptWaliInvitation(services, invitation, account.id);
      return { name: 'waliAccepted', values: page.values, showsStoreLinks: true };
    });
  });

  app.post('/wali-invitation/:token/decline', PUBLIC, async ({ params }, reply) => {
    const { tokenHash, language } = await requireWaliInvitation(services, params.token);
    await endWaliLinks(services, sql`token_hash = ${tokenHash}`, 'declined');
    return reply.sendPage({ name: 'invitationDeclined', language });
  });
}
