import { Refusal, UUID_PATTERN } from '@rifqa/rules';
import { requireAccount } from '../access/accounts.js';
import { requireOwnProfile } from '../access/profiles.js';

/** Route options for a route that needs no sign-in. */
export const PUBLIC = { config: { isPublic: true } };

const hasMalformedId = params =>
  Object.entries(params).some(
    ([name, value]) => /(Id|key)$/.test(name) && !UUID_PATTERN.test(value),
  );

/**
 * Sets `request.account`, and `request.profile` on a route with a `:profileId`. A route requires a
 * verified, unsuspended account unless its config has `isPublic`, `allowsUnverified` or
 * `allowsSuspended`, and refuses a taken-down profile unless it has `allowsTakenDown`.
 */
export async function authorizeRequest(services, request) {
  if (request.is404) return;
  if (hasMalformedId(request.params)) throw new Refusal('not_found');
  const { config } = request.routeOptions;
  if (config.isPublic) return;

  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization) ?? [];
  request.account = await requireAccount(services, token, config);
  const { profileId } = request.params;
  if (profileId) {
    request.profile = await requireOwnProfile(services, request.account, profileId, config);
  }
}
