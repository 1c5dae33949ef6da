import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createLogger } from '../../../server/src/logger.js';
import { inviteWali, openUrl, viewMember } from '../../support/memberActions.js';
import { createMan, createPair, PASSWORD, startChat } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const POSITION = { lat: 53.8123456, lng: -1.5987654 };
const logLines = [];
const server = setUpServer({
  logger: createLogger('debug', { write: line => logLines.push(line) }),
});

function expectLogToOmit(values) {
  for (const value of values) expect(logLines.join('')).not.toContain(String(value));
}

test('a debug log of a whole journey holds no text, token, address or coordinate', async () => {
  const [man, woman] = await createPair(server, { position: POSITION });
  const chatId = await startChat(man, woman);
  await (await connectSocket(server, man)).sendText(chatId, 'A private text.');
  const { link } = await inviteWali(server, woman);
  const { photo } = await viewMember(man, woman);
  for (const url of [link, `${link}/unknown`, `${link}%zz`, photo.cardUrl]) {
    await openUrl(server, url);
  }

  expect(logLines.join('')).toContain('"route":"/wali-invitation/:token"');
  expectLogToOmit([PASSWORD, man.token, link.split('/').at(-1), photo.cardUrl.split('/').at(-2)]);
  expectLogToOmit(['Assalamu', 'A private text.', man.email, POSITION.lat, POSITION.lng]);
});

test('a database error is logged and answered without the row that caused it', async () => {
  await server.services.db.execute(sql`
    alter table profiles add constraint failing_check check (first_name <> 'Idris')`);
  await expectRefusal(
    createMan(server, { firstName: 'Idris', position: POSITION }),
    'server_error',
  );

  expect(logLines.join('')).toContain('failing_check');
  expectLogToOmit(['Idris', POSITION.lat]);
});
