import { HOUR_MS } from '@rifqa/rules';
import { expect, test } from 'vitest';
import { getOwnProfile } from '../../support/memberActions.js';
import { createImage, createWoman } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { addModerator, findMediaPaths, listLoggedEntries, submitAttempt } from './consoleClient.js';

const server = setUpServer();

async function openAttempt() {
  const [moderator, member] = await Promise.all([addModerator(server), createWoman(server)]);
  const path = await submitAttempt(server, member);
  const [selfiePath, photoPath] = findMediaPaths((await moderator.openPage(path)).body);
  return { moderator, member, path, selfiePath, photoPath };
}

test('the queue lists an attempt until it is decided', async () => {
  const { moderator, path } = await openAttempt();
  expect((await moderator.openPage('/console/verifications')).body).toContain(path);

  await moderator.submitForm(`${path}/approve`);
  expect((await moderator.openPage('/console/verifications')).body).not.toContain(path);
});

test('approval verifies the profile and erases the selfie', async () => {
  const { moderator, member, path, selfiePath } = await openAttempt();
  await moderator.submitForm(`${path}/approve`);

  expect((await getOwnProfile(member)).verification).toBe('verified');
  expect((await moderator.openPage(selfiePath)).status).toBe(404);
});

test('rejection gives the member its reason', async () => {
  const { moderator, member, path } = await openAttempt();
  await moderator.submitForm(`${path}/reject`, { rejectReason: 'wrong_pose' });

  expect(await getOwnProfile(member)).toMatchObject({
    verification: 'rejected',
    rejectReason: 'wrong_pose',
  });
});

test('rejection requires a reason', async () => {
  const { moderator, path } = await openAttempt();
  expect((await moderator.submitForm(`${path}/reject`, { rejectReason: '' })).status).toBe(400);
});

test('only one of two concurrent decisions applies', async () => {
  const { moderator, path } = await openAttempt();
  const moderators = [moderator, await addModerator(server)];

  const responses = await Promise.all(
    moderators.map(client => client.submitForm(`${path}/approve`)),
  );

  expect(responses.map(response => response.notice).sort()).toEqual(['approve', 'attempt_closed']);
});

test('approval does not apply to photos changed after the page was opened', async () => {
  const { moderator, member, path } = await openAttempt();
  await member.put(`${member.path}/photos`, {
    photoKeys: [await member.upload('profile_photo', await createImage())],
  });

  expect((await moderator.submitForm(`${path}/approve`)).notice).toBe('attempt_closed');
  expect((await getOwnProfile(member)).verification).toBe('none');
});

test('the page, each image and the decision are logged', async () => {
  const { moderator, member, path, selfiePath, photoPath } = await openAttempt();
  await moderator.openPage(selfiePath);
  await moderator.openPage(photoPath);
  await moderator.submitForm(`${path}/reject`, { rejectReason: 'wrong_pose' });

  expect(await listLoggedEntries(server, moderator)).toMatchObject([
    { action: 'view_verification', subjectId: member.profileId },
    { action: 'view_media', code: 'selfie' },
    { action: 'view_media', subjectId: member.photoKeys[0] },
    { action: 'reject', subjectId: member.profileId, code: 'wrong_pose' },
  ]);
});

test('a media URL does not work for another moderator', async () => {
  const { selfiePath } = await openAttempt();
  const other = await addModerator(server);

  expect((await other.openPage(selfiePath)).status).toBe(404);
});

test('a media URL expires', async () => {
  const { moderator, selfiePath } = await openAttempt();
  server.clock.advance(HOUR_MS);

  expect((await moderator.openPage(selfiePath)).status).toBe(404);
});
