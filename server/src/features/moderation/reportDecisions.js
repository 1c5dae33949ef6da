import sql from 'sql-template-tag';
import { lockAccounts } from '../../access/accounts.js';
import { withTransaction } from '../../database/database.js';
import { setPhotos } from '../profiles/editProfile.js';
import { markTakenDown } from '../profiles/unpublishProfile.js';
import { appendLogEntry } from './auditLog.js';
import { requireReport } from './reportQueue.js';
import { suspendAccount } from './suspensions.js';

const isPublished = profile => Boolean(profile?.ownerAccountId) && !profile.isTakenDown;

/** In display order. Each `applyDecision` returns its audit log entries. */
const ACTIONS = {
  take_down: {
    isAvailable: ({ reason, profile }) => reason === 'no_consent' && isPublished(profile),
    // The creator gets no email, because it would reveal who reported the profile.
    async applyDecision(services, { profile }) {
      await markTakenDown(services, profile.id);
      return [{ subjectId: profile.id }];
    },
  },

  suspend: {
    isAvailable: report => Boolean(report.targetAccountId),
    async applyDecision(services, { targetAccountId }, { reason }) {
      await suspendAccount(services, targetAccountId, reason);
      return [{ subjectId: targetAccountId, code: reason }];
    },
  },

  remove_photos: {
    isAvailable: ({ profile }) => isPublished(profile) && profile.photoKeys.length > 0,
    async applyDecision(services, { profile }, { photoKeys }) {
      await setPhotos(
        services,
        profile,
        profile.photoKeys.filter(key => !photoKeys.includes(key)),
      );
      return photoKeys.map(key => ({ subjectId: key }));
    },
  },

  dismiss: {
    isAvailable: () => true,
    applyDecision: (services, report) => [{ subjectId: report.targetProfileId }],
  },
};

export const REPORT_ACTIONS = Object.keys(ACTIONS);

export const listAvailableActions = report =>
  report.state === 'open' ? REPORT_ACTIONS.filter(name => ACTIONS[name].isAvailable(report)) : [];

/** Returns the code of the reason why `decision` cannot be applied to `report`, or null. */
function findConflict(report, { action, profileId, photoKeys }) {
  if (report.state !== 'open') return 'report_closed';
  if (report.targetProfileId !== profileId || !ACTIONS[action].isAvailable(report)) {
    return 'report_changed';
  }
  if (action !== 'remove_photos') return null;
  if (photoKeys.length === 0) return 'no_photo_selected';
  return photoKeys.every(key => report.profile.photoKeys.includes(key)) ? null : 'report_changed';
}

async function lockReport(services, reportId) {
  const { targetAccountId, profile } = await requireReport(services, reportId);
  await lockAccounts(services, [targetAccountId, profile?.ownerAccountId]);
  await services.db.execute(sql`select from reports where id = ${reportId} for no key update`);
  return requireReport(services, reportId);
}

/**
 * Applies `decision` and closes the report. `decision.profileId` is the target that the moderator
 * saw. Returns the outcome's code, which is `decision.action` on success.
 */
export const decideReport = withTransaction(async (services, moderator, decision) => {
  const { reportId, action } = decision;
  const report = await lockReport(services, reportId);
  const conflict = findConflict(report, decision);
  if (conflict) return conflict;

  const entries = await ACTIONS[action].applyDecision(services, report, decision);
  for (const entry of entries) {
    await appendLogEntry(services, moderator, { ...entry, action, reportId });
  }
  await services.db.execute(sql`
    update reports
    set state = ${action === 'dismiss' ? 'dismissed' : 'actioned'}, closed_at = ${services.clock.now()}
    where id = ${reportId}`);
  return action;
});
