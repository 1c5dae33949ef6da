import notifee, { EventType } from '@notifee/react-native';
import { createNotifeePush } from '../../../dev/phone/notifeePush';

const notification = { id: 'chat-1', title: 'Rifqa', body: 'New message', data: { chatId: '1' } };
const callback = jest.fn();

function emitEvent(type) {
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

test('shows a notification on the registered channel', async () => {
  const push = createNotifeePush();
  await push.register();
  await push.show(notification);
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    android: { channelId: channel.id },
  });
});

test('reports an opened notification', async () => {
  createNotifeePush().onMessage(callback);
  await emitEvent(EventType.PRESS);
  expect(callback).toHaveBeenCalledWith(notification);
});

test('ignores a dismissed notification', async () => {
  createNotifeePush().onMessage(callback);
  await emitEvent(EventType.DISMISSED);
  expect(callback).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = createNotifeePush().onMessage(callback);
  unsubscribe();
  await emitEvent(EventType.PRESS);
  expect(callback).not.toHaveBeenCalled();
});
