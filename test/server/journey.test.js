import { expect, test } from 'vitest';
import { addWali, createCouple } from '../support/members.js';
import { setUpServer } from '../support/setUpServer.js';
import { connectSocket } from '../support/socketClient.js';

const server = setUpServer();

test('a text reaches the partner and her wali live', async () => {
  const { man, woman, chatId } = await createCouple(server);
  const wali = await addWali(server, woman);
  const [sender, ...readers] = await Promise.all(
    [man, woman, wali].map(client => connectSocket(server, client)),
  );

  const message = await sender.sendText(chatId, 'How is your family?');

  for (const reader of readers) expect(await reader.takeEvent('message.new')).toEqual(message);
});
