import { selfieSchema } from '@rifqa/rules';
import { issuePose, submitSelfie } from './attempts.js';

export async function registerVerificationRoutes(app, { services }) {
  app.post('/profiles/:profileId/verification/pose', ({ profile }) => issuePose(services, profile));

  app.post(
    '/profiles/:profileId/verification',
    { schema: { body: selfieSchema } },
    ({ profile, body }) => submitSelfie(services, profile, body.selfieKey),
  );
}
