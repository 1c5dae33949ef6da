import { waliInvitationSchema } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { inviteWali } from './invitations.js';
import { endWaliLink, listWaliLinks } from './links.js';

export async function registerWaliRoutes(app, { services }) {
  app.get('/profiles/:profileId/walis', async ({ profile }) => ({
    items: await listWaliLinks(services, profile.id),
  }));

  app.post(
    '/profiles/:profileId/walis',
    { schema: { body: waliInvitationSchema } },
    ({ profile, body }) => inviteWali(services, profile, body),
  );

  app.delete('/profiles/:profileId/walis/:linkId', ({ profile, params }) =>
    endWaliLink(services, {
      linkId: params.linkId,
      condition: sql`ward_profile_id = ${profile.id}`,
      endReason: 'revoked',
    }),
  );

  app.delete('/wali/wards/:linkId', ({ account, params }) =>
    endWaliLink(services, {
      linkId: params.linkId,
      condition: sql`wali_account_id = ${account.id}`,
      endReason: 'stepped_down',
    }),
  );
}
