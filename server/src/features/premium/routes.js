import { receiptSchema } from '@rifqa/rules';
import { object, string } from 'yup';
import { PUBLIC } from '../../http/authorize.js';
import { processAppleNotification, redeemReceipt } from './receipts.js';

const appleNotificationSchema = object({ signedPayload: string().required() });

export async function registerPremiumRoutes(app, { services }) {
  app.post('/account/receipts', { schema: { body: receiptSchema } }, ({ account, body }) =>
    redeemReceipt(services, account.id, body),
  );

  // The payload's signature authenticates the request.
  app.post(
    '/stores/apple/notifications',
    { ...PUBLIC, schema: { body: appleNotificationSchema } },
    ({ body }) => processAppleNotification(services, body.signedPayload),
  );
}
