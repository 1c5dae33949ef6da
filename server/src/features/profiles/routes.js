import {
  field,
  newProfileSchema,
  photosSchema,
  positionSchema,
  profileDetailsSchema,
  visibilitySchema,
} from '@rifqa/rules';
import { object } from 'yup';
import { recordActivity } from './activity.js';
import { createProfile } from './createProfile.js';
import { editDetails, setPhotos, setVisibility } from './editProfile.js';
import { setPosition } from './position.js';
import { getMemberProfile, getProfileDetail } from './relations.js';

const memberQuerySchema = object({ chatId: field.id() });

export async function registerProfileRoutes(app, { services }) {
  app.post('/profiles', { schema: { body: newProfileSchema } }, async ({ account, body }) => ({
    id: await createProfile(services, account, body),
  }));

  app.put(
    '/profiles/:profileId/details',
    { schema: { body: profileDetailsSchema } },
    ({ profile, body }) => editDetails(services, profile, body),
  );

  app.put('/profiles/:profileId/photos', { schema: { body: photosSchema } }, ({ profile, body }) =>
    setPhotos(services, profile, body.photoKeys),
  );

  app.patch(
    '/profiles/:profileId/visibility',
    { schema: { body: visibilitySchema } },
    ({ profile, body }) => setVisibility(services, profile, body),
  );

  app.put(
    '/profiles/:profileId/position',
    { schema: { body: positionSchema } },
    ({ profile, body }) => setPosition(services, profile, body.position),
  );

  app.post('/profiles/:profileId/activity', ({ profile }) => recordActivity(services, profile.id));

  app.get('/profiles/:profileId/preview', ({ account, profile }) =>
    getProfileDetail(services, profile, { ownerAccountId: account.id }),
  );

  app.get(
    '/profiles/:profileId/members/:memberId',
    { schema: { querystring: memberQuerySchema } },
    ({ profile, params, query }) =>
      getMemberProfile(services, profile, { memberId: params.memberId, chatId: query.chatId }),
  );
}
