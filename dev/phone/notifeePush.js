import notifee, { AndroidImportance, EventType } from '@notifee/react-native';

const CHANNEL_ID = 'activity';

/**
 * Shows local notifications while the app runs.
 *
 * @returns {import('../../src/platform/interfaces').PushService}
 */
export function createNotifeePush() {
  const callbacks = new Set();

  async function handleEvent({ type, detail }) {
    if (type !== EventType.PRESS) return;
    const { id, title, body, data } = detail.notification;
    callbacks.forEach(callback => callback({ id, title, body, data }));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: 'Activity',
        importance: AndroidImportance.HIGH,
      });
      await notifee.requestPermission();
    },

    onMessage(callback) {
      callbacks.add(callback);
      return () => {
        callbacks.delete(callback);
      };
    },

    async show(notification) {
      await notifee.displayNotification({
        ...notification,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_launcher_foreground',
          pressAction: { id: 'default' },
        },
      });
    },
  };
}
