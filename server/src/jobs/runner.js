import { Logger } from 'graphile-worker';
import { sendAccountLink } from '../features/accounts/emailTokens.js';
import { eraseRenditions } from '../features/media/attachments.js';
import { sendAwayNotices } from '../features/notices/awayNotices.js';
import { sendWaliDigests } from '../features/notices/waliNotices.js';
import { refreshSubscriptions } from '../features/premium/subscriptions.js';
import { deliverEmail } from '../mail/emails.js';
import { startSupervisedRunner } from './supervisor.js';
import { sweepExpiredData } from './sweep.js';

const TASKS = {
  deliverEmail,
  eraseRenditions,
  refreshSubscriptions,
  sendAccountLink,
  sendAwayNotices,
  sendWaliDigests,
  sweepExpiredData,
};

const CRONTAB = `
*/5 * * * * sendAwayNotices ?max=1
10 * * * * sendWaliDigests ?max=1
20 * * * * sweepExpiredData ?max=1
30 * * * * refreshSubscriptions ?max=1
`;

export function startJobRunner(services, { runsSchedule }) {
  const taskEntries = Object.entries(TASKS).map(([name, runTask]) => [
    name,
    async payload => {
      try {
        await runTask(services, payload);
      } catch (error) {
        services.logger.error({ err: error, task: name }, 'Job failed');
        // The queue stores and logs this message, and the original one can quote user data.
        throw new Error(`Task ${name} failed`);
      }
    },
  ]);

  return startSupervisedRunner(services, {
    taskList: Object.fromEntries(taskEntries),
    crontab: runsSchedule ? CRONTAB : '\n',
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => services.logger.debug(message)),
  });
}
