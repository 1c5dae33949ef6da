import { PUBLIC } from '../../http/authorize.js';
import { updatePreferences } from '../accounts/accounts.js';
import { requireUnsubscribeAccount } from './noticeEmails.js';

export async function registerNoticePages(app, { services }) {
  // RFC 8058 lets a mail provider post its one-click request as multipart. The body is unused.
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, async () => ({}));

  app.get('/unsubscribe/:token', PUBLIC, async ({ params }, reply) => {
    const { language } = await requireUnsubscribeAccount(services, params.token);
    return reply.sendPage({ name: 'unsubscribe', language, forms: [{ button: 'unsubscribe' }] });
  });

  app.post('/unsubscribe/:token', PUBLIC, async ({ params }, reply) => {
    const { id, language } = await requireUnsubscribeAccount(services, params.token);
    await updatePreferences(services, id, { emailNotices: false });
    return reply.sendPage({ name: 'unsubscribed', language });
  });
}
