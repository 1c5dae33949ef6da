import { getDefaultUnits } from '@rifqa/rules';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../../../services/ignoreError';
import { CACHE_PREFIX, createNamespace, LOCAL_PREFIX, removeKeys } from '../../../services/storage';

/** Each of these refusals means that the cached account is stale. */
const STALE_ACCOUNT_CODES = [
  'email_unverified',
  'account_suspended',
  'profile_not_owned',
  'profile_taken_down',
  'premium_required',
];

const isAccount = value =>
  [value?.profiles, value?.wards, value?.awaitedHandovers].every(Array.isArray);

/** Holds the token and the latest response to `GET /auth/me`. */
export function createSession({ api, platform }) {
  const { tokenStore, storage, device, files, images } = platform;
  const cache = createNamespace(storage, CACHE_PREFIX);
  const store = createStore(() => ({ token: null, account: null, isExpired: false }));
  let startedRefreshCount = 0;
  let appliedRefreshIndex = 0;
  let deletedToken = null;

  async function refreshAccount() {
    const { token } = store.getState();
    startedRefreshCount += 1;
    const refreshIndex = startedRefreshCount;
    const account = await api.get('/auth/me');
    if (token !== store.getState().token || refreshIndex < appliedRefreshIndex) return;
    appliedRefreshIndex = refreshIndex;
    store.setState(state => ({ account: replaceEqualDeep(state.account, account) }));
    await cache.setItem('account', account);
  }

  async function startSession(path, body) {
    const { token } = await api.post(path, { ...body, device: await device.getDetails() });
    const account = await api.get('/auth/me', { token });
    await removeKeys(
      storage,
      key => key.startsWith(LOCAL_PREFIX) && !key.startsWith(LOCAL_PREFIX + account.id),
    );
    await cache.setItem('account', account);
    await tokenStore.setToken(token);
    store.setState({ token, account, isExpired: false });
  }

  /** An expired session keeps its unsent texts until a different account signs in. */
  async function endSession({ isExpired }) {
    store.setState({ token: null, account: null, isExpired });
    await tokenStore.clearToken();
    await removeKeys(
      storage,
      key => key.startsWith(CACHE_PREFIX) || (!isExpired && key.startsWith(LOCAL_PREFIX)),
    );
    await Promise.all([files.deleteAllFiles(), images.clearImageCache()]);
  }

  return {
    store,
    refreshAccount,
    signIn: credentials => startSession('/auth/login', credentials),
    signUp: fields =>
      startSession('/auth/signup', {
        ...fields,
        units: getDefaultUnits(device.getLocale().countryCode),
      }),

    /** Applies a change that the server has confirmed, without depending on a second request. */
    patchProfile(profileId, changes) {
      const applyChanges = profile =>
        profile.id === profileId ? { ...profile, ...changes } : profile;
      store.setState(({ account }) => ({
        account: account && { ...account, profiles: account.profiles.map(applyChanges) },
      }));
    },

    async restoreSession() {
      const token = await tokenStore.getToken();
      if (!token) return;
      const cachedAccount = await cache.getItem('account');
      const account = isAccount(cachedAccount) ? cachedAccount : null;
      store.setState({ token, account });
      const refresh = refreshAccount();
      if (account) refresh.catch(ignoreError);
      else await refresh.catch(error => error.code === 'unauthorized' || Promise.reject(error));
    },

    /** Does not wait for the server, so that signing out also works offline. */
    signOut() {
      const { token } = store.getState();
      if (token) api.post('/auth/logout', {}, { token }).catch(ignoreError);
      return endSession({ isExpired: false });
    },

    async deleteAccount(password) {
      // If the response is lost, the next 401 means that the deletion succeeded.
      deletedToken = store.getState().token;
      await api.delete('/account', { data: { password } }).catch(error => {
        if (error.code === 'password_incorrect') deletedToken = null;
        throw error;
      });
      await endSession({ isExpired: false });
    },

    handleRefusal({ code }) {
      const { token } = store.getState();
      if (code === 'unauthorized' && token) endSession({ isExpired: token !== deletedToken });
      if (STALE_ACCOUNT_CODES.includes(code)) refreshAccount().catch(ignoreError);
    },
  };
}
