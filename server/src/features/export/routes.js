import { consumeRateLimit } from '../../security/rateLimits.js';
import { emailAccountLink } from '../accounts/emailTokens.js';

export async function registerExportRoutes(app, { services }) {
  app.post('/account/export', { config: { allowsSuspended: true } }, async ({ account }) => {
    await consumeRateLimit(services, 'export', account.id);
    await emailAccountLink(services, account, 'exportData');
  });
}
