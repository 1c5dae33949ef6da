import { ignoreError } from '../../../services/ignoreError';
import { LANGUAGE_KEY } from '../../../services/storage';

const UNSAVED_KEY = `${LANGUAGE_KEY}/unsaved`;

/** A language chosen on this phone is saved to the account. Otherwise the account's one applies. */
export function createLanguagePreference({ api, session, storage, i18n, setLanguage }) {
  async function reconcileLanguage() {
    const unsavedLanguage = await storage.getItem(UNSAVED_KEY);
    const { account } = session.store.getState();
    if (!account) return;
    if (unsavedLanguage === account.language) {
      await storage.removeItem(UNSAVED_KEY);
    } else if (unsavedLanguage) {
      await api.patch('/account', { language: unsavedLanguage });
      await session.refreshAccount();
    } else if (account.language !== i18n.language) {
      await setLanguage(account.language);
    }
  }

  const syncLanguage = () => reconcileLanguage().catch(ignoreError);
  session.store.subscribe(syncLanguage);

  return {
    async selectLanguage(language) {
      await storage.setItem(UNSAVED_KEY, language);
      await setLanguage(language);
      await syncLanguage();
    },
  };
}
