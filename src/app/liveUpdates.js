import { HOUR_MS, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { refreshInterests } from '../features/interests';
import { reloadMember, removeMembers } from '../features/members';
import { refreshPositions } from '../features/profile';
import { getProfilePath } from '../features/session';
import { watchForeground } from '../hooks/useIsForeground';
import { ignoreError } from '../services/ignoreError';
import { invalidatePath, reloadAll } from '../services/queryCache';

/** Connects the socket and keeps the account and the cached lists current. Returns the stop function. */
export function startLiveUpdates(services) {
  const { api, session, connection, connectivity, queryClient, chats, refreshQueries } = services;
  const { events } = connection;
  // After a failure the account is stale. Reconnecting retries, with the connection's backoff.
  const refreshAccount = () =>
    session.refreshAccount().catch(() => connection.isReady() && connection.restart());
  const listPublishedProfiles = () =>
    (session.store.getState().account?.profiles ?? []).filter(profile => !profile.isTakenDown);
  let activityReportedAtMs = 0;

  async function reportActivity() {
    if (Date.now() - activityReportedAtMs < HOUR_MS) return;
    const profiles = listPublishedProfiles();
    await Promise.all(profiles.map(profile => api.post(`${getProfilePath(profile.id)}/activity`)));
    activityReportedAtMs = Date.now();
    await refreshPositions(services, profiles);
  }

  function sendPendingUpdates() {
    reportActivity().catch(ignoreError);
    services.purchases.resubmitEntitlements().catch(ignoreError);
  }

  function handleAccountChange({ account }, { account: previous }) {
    if (!account || !previous || account === previous) return;
    chats.setAccount(account);
    const hasMoved = previous.profiles.some(({ id, position }) =>
      account.profiles.some(profile => profile.id === id && profile.position !== position),
    );
    if (hasMoved || account.isPremium !== previous.isPremium || account.units !== previous.units) {
      reloadAll(queryClient);
    }
  }

  function handleInterestChange(change) {
    refreshInterests(queryClient, change);
    refreshAccount();
  }

  events.on('ready', () => {
    connectivity.reportReachability(true);
    refreshAccount();
    refreshQueries();
    sendPendingUpdates();
  });
  // `GET /auth/me` distinguishes an expired session, a suspension and an unreachable server.
  events.on('closed', ({ closeCode, wasReady }) => {
    if (closeCode === SOCKET_CLOSE_CODES.unauthorized || !wasReady) refreshAccount();
  });
  events.on('account.updated', () => {
    refreshAccount();
    for (const { id } of listPublishedProfiles()) {
      invalidatePath(queryClient, `${getProfilePath(id)}/walis`);
      invalidatePath(queryClient, `${getProfilePath(id)}/invitations`);
    }
  });
  events.on('interest.updated', handleInterestChange);
  events.on('profile.changed', ({ profileId }) => reloadMember(queryClient, profileId));
  events.on('profiles.removed', ({ profileIds }) => removeMembers(queryClient, profileIds));

  const stopFunctions = [
    session.store.subscribe(handleAccountChange),
    connectivity.store.subscribe(
      (state, previous) => state.isOnline && !previous.isOnline && connection.resume(),
    ),
    watchForeground(() => {
      connection.resume();
      sendPendingUpdates();
    }),
  ];
  const { account } = session.store.getState();
  if (account) chats.setAccount(account);
  connection.resume();
  return () => stopFunctions.forEach(stop => stop());
}
