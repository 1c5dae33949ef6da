import { findAwaitedHandovers } from '../family/handover.js';
import { listOwnProfiles } from '../profiles/ownProfiles.js';
import { listWards } from '../wali/links.js';
import { getResendWaitSeconds } from './signUp.js';

/** The response to `GET /auth/me`: everything that decides which screens the app shows. */
export async function getAccountOverview(services, account) {
  const { id, email, emailVerified, role, language, units, emailNotices } = account;
  return {
    id,
    email,
    emailVerified,
    role,
    language,
    units,
    emailNotices,
    isPremium: account.isPremium,
    premiumUntil: account.isPremium ? account.premiumUntil : null,
    suspensionReason: account.suspensionReason,
    supportEmail: services.settings.operatorEmail,
    resendWaitSeconds: emailVerified ? 0 : await getResendWaitSeconds(services, id),
    profiles: await listOwnProfiles(services, account),
    wards: await listWards(services, id),
    awaitedHandovers: await findAwaitedHandovers(services, id),
  };
}
