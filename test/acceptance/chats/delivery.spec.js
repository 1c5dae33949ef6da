import {
  getAlert,
  getButton,
  getMessage,
  getVisibleText,
  openChat,
  openTab,
  pressButton,
  sendText,
  setOffline,
} from '../../support/browser/actions.js';
import { sendVoiceNote, uploadImage } from '../../support/memberActions.js';
import {
  expect,
  expectPlayback,
  listMessages,
  openPhoto,
  sendLibraryPhoto,
  test,
  waitForStorage,
} from './support.js';

const listTexts = async couple => (await listMessages(couple)).map(message => message.text);

test('check 12: a text sent in airplane mode is queued and delivered on reconnect', async ({
  couple,
  openThread,
}) => {
  const [womanPhone, manPhone] = await Promise.all([
    openThread(couple.woman, 'Yusuf'),
    openThread(couple.man, 'Maryam'),
  ]);
  await setOffline(womanPhone, true);
  await expect(getVisibleText(womanPhone, 'You are offline')).toBeVisible();

  await sendText(womanPhone, 'Wa alaikum assalam.');
  await expect(getMessage(womanPhone, 'Wa alaikum assalam.')).toContainText('Waiting to send');
  expect(await listTexts(couple)).toEqual([]);

  await setOffline(womanPhone, false);
  await expect(getMessage(manPhone, 'Wa alaikum assalam.')).toBeVisible();
  await expect(getMessage(womanPhone, 'Wa alaikum assalam.')).not.toContainText('Waiting to send');
  expect(await listTexts(couple)).toEqual(['Wa alaikum assalam.']);
});

test('a text whose chat ends while it is queued reads "Not sent", also in the list', async ({
  couple,
  openThread,
}) => {
  const { man, woman, chatId } = couple;
  const page = await openThread(woman, 'Yusuf');
  await setOffline(page, true);
  await sendText(page, 'Are you there?');
  await man.post(`${man.path}/chats/${chatId}/end`, {});

  await setOffline(page, false);

  await expect(getMessage(page, 'Are you there?')).toContainText('Not sent');
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Yusuf/)).toContainText('Not sent');
});

test('texts arrive once and in order on a link that drops at every first acknowledgement', async ({
  couple,
  openPhone,
}) => {
  const page = await openPhone(couple.woman);
  const droppedIds = new Set();
  await page.routeWebSocket('**/socket', socket => {
    socket.connectToServer().onMessage(text => {
      const { event, data } = JSON.parse(text);
      if (event !== 'ack' || !data?.clientId || droppedIds.has(data.clientId)) {
        return socket.send(text);
      }
      droppedIds.add(data.clientId);
      return socket.close();
    });
  });
  await page.reload();
  await openChat(page, 'Yusuf');

  await sendText(page, 'First');
  await sendText(page, 'Second');

  await expect(page.getByRole('img', { name: 'Sent' })).toHaveCount(2);
  await expect(page.getByTestId('message')).toHaveCount(3);
  expect(await listTexts(couple)).toEqual(['First', 'Second']);
});

for (const label of ['Send a photo', 'Record a voice note']) {
  test(`offline, "${label}" is refused at once`, async ({ couple, openThread }) => {
    const page = await openThread(couple.woman, 'Yusuf');
    await setOffline(page, true);

    await pressButton(page, label);

    await expect(getAlert(page, 'needs a connection')).toBeVisible();
    await expect(page.getByRole('dialog').or(page.getByRole('timer'))).toHaveCount(0);
  });
}

test('a failed upload is kept across a restart, and Retry sends it', async ({
  couple,
  openThread,
}) => {
  const page = await openThread(couple.woman, 'Yusuf');
  await page.route('**/media', route => route.fulfill({ status: 502 }), { times: 1 });
  await sendLibraryPhoto(page);
  await expect(getMessage(page, 'Not sent')).toBeVisible();

  await page.reload();
  await openChat(page, 'Yusuf');
  await pressButton(page, 'Retry');

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await listMessages(couple)).toMatchObject([{ type: 'photo' }]);
});

test('a chat and its opened media are there after a restart offline', async ({
  couple,
  openThread,
}) => {
  const { man, woman, manSocket, chatId } = couple;
  const page = await openThread(woman, 'Yusuf');
  await sendVoiceNote(man, manSocket, chatId);
  const mediaKey = await uploadImage(man, 'chat_photo');
  const { clientId } = await manSocket.sendMessage(chatId, { type: 'photo', mediaKey });
  await expectPlayback(page);
  await openPhoto(page);
  await waitForStorage(page, clientId);

  await setOffline(page, true);
  await page.reload();
  await openTab(page, 'Chats');
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await pressButton(page, /^Yusuf/);

  await expect(getMessage(page, 'Assalamu alaikum.')).toBeVisible();
  await expect(getButton(page, 'Photo')).not.toContainText('Tap to view');
  await expectPlayback(page);
  expect(await openPhoto(page)).toBe(60);
});
