import { addDays } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { suspendAccount } from '../../server/src/features/moderation/suspensions.js';

// Sets account states directly. The premium and moderation suites test the real transitions.

export const grantPremium = (server, { accountId }, dayCount = 30) =>
  server.services.db.execute(sql`
    update accounts set premium_until = ${addDays(server.clock.now(), dayCount)}
    where id = ${accountId}`);

export const expirePremium = (server, account) => grantPremium(server, account, -1);

export const markSuspended = (server, { accountId }) =>
  suspendAccount(server.services, accountId, 'harassment');
