import { emailSchema, invitationSchema } from '@rifqa/rules';
import { confirmHandover } from './handover.js';
import {
  cancelInvitation,
  getInvitations,
  INVITATION_KINDS,
  inviteSubject,
} from './invitations.js';

const PATH = '/profiles/:profileId';

export async function registerFamilyRoutes(app, { services }) {
  app.get(`${PATH}/invitations`, ({ profile }) => getInvitations(services, profile.id));

  for (const kind of INVITATION_KINDS) {
    app.put(
      `${PATH}/invitations/${kind}`,
      { schema: { body: invitationSchema } },
      ({ profile, body }) => inviteSubject(services, profile, { ...body, kind }),
    );
    app.delete(`${PATH}/invitations/${kind}`, ({ profile }) =>
      cancelInvitation(services, profile.id, kind),
    );
  }

  app.post(`${PATH}/handover`, { schema: { body: emailSchema } }, ({ account, profile, body }) =>
    confirmHandover(services, { creator: account, ownProfile: profile, email: body.email }),
  );
}
