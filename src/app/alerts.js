import { WALI_SCOPE } from '@rifqa/rules';
import { AppState } from 'react-native';
import { showBanner } from '../components';
import { ignoreError } from '../services/ignoreError';

/**
 * Turns live events into banners or, in the background, system notifications, which never hold a
 * message's content. Returns the stop function.
 */
export function startAlerts({
  platform: { push },
  i18n,
  session,
  connection,
  chats,
  preferences,
  navigationRef,
}) {
  const t = i18n.t.bind(i18n);
  const getAccount = () => session.store.getState().account;

  /** A target is `{profileId, tab, screen, params}`. Without a profile it is in the wali view. */
  function openTarget({ profileId, tab, screen, params }) {
    if (profileId) {
      const tabParams = { screen: tab, params: { direction: 'received' } };
      navigationRef.navigate('Tabs', tabParams, { pop: true });
      // A form with unsaved changes can refuse to close.
      if (navigationRef.getRootState().routes.length > 1) return;
      preferences.setState({ activeProfileId: profileId });
    }
    if (screen) navigationRef.navigate(screen, params);
  }

  function showAlert({ icon, title, target }) {
    const { profiles } = getAccount();
    const profile = profiles.length > 1 && profiles.find(({ id }) => id === target.profileId);
    const description = profile
      ? t('family.forName', { name: profile.firstName })
      : t('alerts.tapToOpen');
    if (AppState.currentState === 'active') {
      showBanner({ icon, title, description, onPress: () => openTarget(target) });
    } else {
      const id = JSON.stringify(target);
      push?.show({ id, title, body: description, data: { target: id } }).catch(ignoreError);
    }
  }

  const describeMember = ({ firstName, gender }) => ({ name: firstName, context: gender });

  chats.events.on('incoming', ({ scope, chat }) => {
    const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
    const isOpen = ['Chat', 'WaliChat'].includes(route?.name) && route.params.chatId === chat.id;
    if (isOpen && AppState.currentState === 'active') return;
    const params = { chatId: chat.id };
    const icon = 'chatbubble-ellipses-outline';

    if (scope !== WALI_SCOPE) {
      const target = { profileId: scope, tab: 'Chats', screen: 'Chat', params };
      showAlert({ icon, title: t('alerts.message', describeMember(chat.partner)), target });
    } else if (
      !getAccount().profiles.some(({ id }) => id === chat.profileId || id === chat.partner.id)
    ) {
      showAlert({
        icon,
        title: t('alerts.wardMessage', describeMember(chat.partner)),
        target: { screen: 'WaliChat', params },
      });
    }
  });

  connection.events.on('interest.new', ({ profileId, member }) =>
    showAlert({
      icon: 'mail-outline',
      title: t('alerts.interest', describeMember(member)),
      target: { profileId, tab: 'Interests' },
    }),
  );
  connection.events.on('interest.accepted', ({ profileId, member, chatId }) =>
    showAlert({
      icon: 'heart-outline',
      title: t('alerts.accepted', describeMember(member)),
      target: { profileId, tab: 'Chats', screen: 'Chat', params: { chatId } },
    }),
  );
  connection.events.on('verification.decided', ({ profileId, result }) =>
    showAlert({
      icon: 'scan-outline',
      title: t(`alerts.verification.${result}`),
      target: { profileId, tab: 'Profile', screen: 'Verification' },
    }),
  );

  push?.register().catch(ignoreError);
  const unsubscribe = push?.onMessage(({ data }) => openTarget(JSON.parse(data.target)));
  return () => unsubscribe?.();
}
