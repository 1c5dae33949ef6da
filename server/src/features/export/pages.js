import { parseInput, passwordSchema, Refusal, toCalendarDate } from '@rifqa/rules';
import { PUBLIC } from '../../http/authorize.js';
import { CURRENT_PASSWORD_FIELD } from '../../pages/formFields.js';
import { requireTokenAccount } from '../accounts/emailTokens.js';
import { assertPassword } from '../accounts/passwords.js';
import { createArchiveStream } from './archive.js';

const buildDownloadPage = ({ language, email }) => ({
  name: 'exportData',
  language,
  values: { email },
  forms: [{ fields: [CURRENT_PASSWORD_FIELD], button: 'download' }],
});

export async function registerExportPages(app, { services }) {
  app.get('/export/:token', PUBLIC, async ({ params }, reply) => {
    const account = await requireTokenAccount(services, 'exportData', params.token);
    return reply.sendPage(buildDownloadPage(account));
  });

  // The link stays valid after a download, so that an interrupted one can be repeated.
  app.post('/export/:token', PUBLIC, async ({ params, body }, reply) => {
    const account = await requireTokenAccount(services, 'exportData', params.token);
    try {
      await assertPassword(services, account, parseInput(passwordSchema, body).password);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return reply.sendPage({ ...buildDownloadPage(account), refusal: error });
    }

    const archiveStream = await createArchiveStream(services, account);
    const fileName = `rifqa-${toCalendarDate(services.clock.now())}.zip`;
    return reply
      .type('application/zip')
      .header('content-disposition', `attachment; filename="${fileName}"`)
      .send(archiveStream);
  });
}
