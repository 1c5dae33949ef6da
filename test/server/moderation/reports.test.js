import { DAY_MS, LIMITS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import { sweepExpiredData } from '../../../server/src/jobs/sweep.js';
import { createVoiceNote } from '../../../dev/seed/voiceNote.js';
import { getOwnProfile } from '../../support/memberActions.js';
import {
  createCouple,
  createImage,
  createMan,
  createWoman,
  PASSWORD,
} from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import {
  addModerator,
  findMediaPaths,
  listLoggedEntries,
  submitPublicReport,
  submitReport,
} from './consoleClient.js';

const server = setUpServer();

async function createReport(fields) {
  const [moderator, target, reporter] = await Promise.all([
    addModerator(server),
    createMan(server),
    createWoman(server),
  ]);
  const path = await submitReport(server, { reporter, target, ...fields });
  const submitDecision = decision =>
    moderator.submitForm(`${path}/decision`, { profileId: target.profileId, ...decision });
  return { moderator, target, reporter, path, submitDecision };
}

describe('evidence', () => {
  test('has the photo and voice note of a member who has left', async () => {
    const { man, woman, chatId } = await createCouple(server);
    const socket = await connectSocket(server, man);
    const voiceNote = Buffer.from(await createVoiceNote(2));
    await socket.sendMessage(chatId, {
      type: 'photo',
      mediaKey: await man.upload('chat_photo', await createImage()),
    });
    await socket.sendMessage(chatId, {
      type: 'voice',
      mediaKey: await man.upload('voice', voiceNote),
    });
    const path = await submitReport(server, { reporter: woman, target: man, chatId });
    await man.delete('/account', { password: PASSWORD });
    const moderator = await addModerator(server);

    const [photoPath, voicePath] = findMediaPaths((await moderator.openPage(path)).body);

    expect((await moderator.openPage(photoPath)).headers.get('content-type')).toBe('image/jpeg');
    expect((await moderator.openPage(voicePath, { range: 'bytes=0-9' })).body).toEqual(
      voiceNote.subarray(0, 10),
    );
  });

  test('shows markup as text', async () => {
    const { moderator, path } = await createReport({ details: "Nur <b>Ain</b> & O'Neil" });
    expect((await moderator.openPage(path)).body).toContain(
      'Nur &lt;b&gt;Ain&lt;/b&gt; &amp; O&#39;Neil',
    );
  });

  test('is logged when viewed', async () => {
    const { moderator, target, path } = await createReport();
    await moderator.openPage(path);

    expect(await listLoggedEntries(server, moderator)).toMatchObject([
      { action: 'view_report', subjectId: target.profileId },
    ]);
  });

  test('is gone after the retention period', async () => {
    const { path, submitDecision } = await createReport();
    await submitDecision({ action: 'dismiss' });
    server.clock.advance(LIMITS.evidenceRetentionDays * DAY_MS);
    await sweepExpiredData(server.services);
    const moderator = await addModerator(server);

    expect((await moderator.openPage(path)).body).toContain('The evidence was erased');
  });
});

describe('a decision', () => {
  test('does not replace an earlier one', async () => {
    const { target, submitDecision } = await createReport();
    await submitDecision({ action: 'dismiss' });

    expect((await submitDecision({ action: 'suspend', reason: 'harassment' })).notice).toBe(
      'report_closed',
    );
    expect((await getOwnProfile(target)).status).toBe('active');
  });

  test('is applied once when sent concurrently', async () => {
    const { moderator, submitDecision } = await createReport();
    await Promise.all([
      submitDecision({ action: 'dismiss' }),
      submitDecision({ action: 'suspend', reason: 'harassment' }),
    ]);

    expect(await listLoggedEntries(server, moderator)).toHaveLength(1);
  });

  test('removes only the selected photos', async () => {
    const { target, submitDecision } = await createReport();
    const image = await createImage();
    const photoKeys = [
      await target.upload('profile_photo', image),
      await target.upload('profile_photo', image),
    ];
    await target.put(`${target.path}/photos`, { photoKeys: [...photoKeys, ...target.photoKeys] });

    await submitDecision({ action: 'remove_photos', photoKeys });

    expect((await getOwnProfile(target)).photos.map(photo => photo.key)).toEqual(target.photoKeys);
  });

  test('can remove the last photo', async () => {
    const { target, submitDecision } = await createReport();
    await submitDecision({ action: 'remove_photos', photoKeys: target.photoKeys });

    expect((await getOwnProfile(target)).photos).toEqual([]);
  });

  test("cannot remove another profile's photo", async () => {
    const { reporter, submitDecision } = await createReport();
    expect(
      (await submitDecision({ action: 'remove_photos', photoKeys: reporter.photoKeys })).notice,
    ).toBe('report_changed');
  });

  test('to remove photos requires a selection', async () => {
    const { submitDecision } = await createReport();
    expect((await submitDecision({ action: 'remove_photos' })).notice).toBe('no_photo_selected');
  });
});

describe('a public report', () => {
  async function searchProfileIds(terms) {
    const [moderator, path] = await Promise.all([addModerator(server), submitPublicReport(server)]);
    const { body } = await moderator.openPage(`${path}?${new URLSearchParams(terms)}`);
    return [...body.matchAll(/name="profileId" value="(.+?)"/g)].map(match => match[1]);
  }

  test('finds a profile regardless of case and accents', async () => {
    const { profileId } = await createWoman(server, { firstName: 'Ayşe' });
    expect(await searchProfileIds({ firstName: 'AYSE', city: 'leeds' })).toEqual([profileId]);
  });

  test.each([{ firstName: '%' }, { firstName: 'Maryam', city: 'Cairo' }])(
    'finds nothing for %o',
    async terms => {
      await createWoman(server);
      expect(await searchProfileIds(terms)).toEqual([]);
    },
  );

  test('takes down the linked profile without emailing its creator', async () => {
    const [moderator, path] = await Promise.all([addModerator(server), submitPublicReport(server)]);
    const creator = await createWoman(server, { createdFor: 'daughter' });
    const { profileId } = creator;

    await moderator.submitForm(`${path}/link`, { profileId });
    await moderator.submitForm(`${path}/decision`, { action: 'take_down', profileId });
    await server.waitForJobs();

    expect((await getOwnProfile(creator)).isTakenDown).toBe(true);
    expect(server.mailbox.emails.map(email => email.to)).not.toContain(creator.email);
  });

  test('allows no takedown before it is linked', async () => {
    const [moderator, path] = await Promise.all([addModerator(server), submitPublicReport(server)]);
    expect((await moderator.submitForm(`${path}/decision`, { action: 'take_down' })).notice).toBe(
      'report_changed',
    );
  });

  test('refuses a decision about the profile that was linked before', async () => {
    const [moderator, path] = await Promise.all([addModerator(server), submitPublicReport(server)]);
    const { man, woman } = await createCouple(server);
    await moderator.submitForm(`${path}/link`, { profileId: man.profileId });
    await moderator.submitForm(`${path}/link`, { profileId: woman.profileId });

    const { notice } = await moderator.submitForm(`${path}/decision`, {
      action: 'take_down',
      profileId: man.profileId,
    });

    expect(notice).toBe('report_changed');
  });
});

test("a member's report cannot be linked to another profile", async () => {
  const { moderator, reporter, path } = await createReport();
  expect(
    (await moderator.submitForm(`${path}/link`, { profileId: reporter.profileId })).status,
  ).toBe(400);
});
