import { SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { beforeAll, expect, test } from 'vitest';
import { addProfile, addWali, createCouple, createWoman } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { addModerator, submitReport } from './consoleClient.js';

const server = setUpServer();
let moderator;
beforeAll(async () => {
  moderator = await addModerator(server);
});

async function createReportedCouple() {
  const { man, woman, chatId } = await createCouple(server);
  const path = await submitReport(server, { reporter: woman, target: man });
  const decision = { action: 'suspend', reason: 'asks_for_money', profileId: man.profileId };
  return {
    man,
    woman,
    chatId,
    suspendMan: () => moderator.submitForm(`${path}/decision`, decision),
    reinstateMan: () => moderator.submitForm(`/console/suspensions/${man.accountId}/reinstate`),
  };
}

test('the owner stays signed in and sees the reason', async () => {
  const { man, suspendMan } = await createReportedCouple();
  await suspendMan();

  expect((await man.get('/auth/me')).suspensionReason).toBe('asks_for_money');
});

test("every profile of the account leaves other members' screens", async () => {
  const { man, woman, suspendMan } = await createReportedCouple();
  const brother = await addProfile(man, { createdFor: 'sibling' });
  const socket = await connectSocket(server, woman);
  await suspendMan();

  const { profileIds } = await socket.takeEvent('profiles.removed');
  expect(profileIds.sort()).toEqual([man.profileId, brother.profileId].sort());
  expect((await woman.send('GET', `${woman.path}/members/${brother.profileId}`)).code).toBe(
    'profile_unavailable',
  );
});

test("the owner's socket gets the account update and then closes", async () => {
  const { man, suspendMan } = await createReportedCouple();
  const socket = await connectSocket(server, man);
  await suspendMan();

  await socket.takeEvent('account.updated');
  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('chats freeze', async () => {
  const { woman, chatId, suspendMan } = await createReportedCouple();
  const socket = await connectSocket(server, woman);
  await suspendMan();

  expect(await socket.takeEvent('chat.updated')).toMatchObject({ chatId });
  await expect(socket.sendText(chatId, 'Salam')).rejects.toMatchObject({ code: 'chat_frozen' });
});

test('the account stops being a wali', async () => {
  const { man, suspendMan } = await createReportedCouple();
  await addWali(server, await createWoman(server), { email: man.email });
  expect((await man.get('/auth/me')).wards).toHaveLength(1);

  await suspendMan();
  expect((await man.get('/auth/me')).wards).toEqual([]);
});

test('deleting the reported profile does not avoid a suspension', async () => {
  const { man, suspendMan } = await createReportedCouple();
  await man.delete(man.path, { reason: 'taking_break' });
  await suspendMan();

  expect((await man.get('/auth/me')).suspensionReason).toBe('asks_for_money');
});

test('a suspended account is found by its address', async () => {
  const { man, suspendMan } = await createReportedCouple();
  await suspendMan();

  const { body } = await moderator.openPage(
    `/console/suspensions?email=${man.email.toUpperCase()}`,
  );

  expect(body.match(/[\w-]+(?=\/reinstate)/g)).toEqual([man.accountId]);
});

test('reinstating unfreezes the chats', async () => {
  const { woman, chatId, suspendMan, reinstateMan } = await createReportedCouple();
  await suspendMan();
  await reinstateMan();

  const socket = await connectSocket(server, woman);
  expect(await socket.sendText(chatId, 'Salam')).toMatchObject({ text: 'Salam' });
});

test('reinstating restores the account and its profile', async () => {
  const { man, suspendMan, reinstateMan } = await createReportedCouple();
  await suspendMan();
  await reinstateMan();

  expect(await man.get('/auth/me')).toMatchObject({
    suspensionReason: null,
    profiles: [{ status: 'active' }],
  });
});

test('an active account cannot be reinstated', async () => {
  const { reinstateMan } = await createReportedCouple();
  expect((await reinstateMan()).notice).toBe('not_suspended');
});
