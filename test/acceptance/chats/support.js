import sql from 'sql-template-tag';
import { choosePhotos, getButton, openChat, pressButton } from '../../support/browser/actions.js';
import { expect, test as base } from '../../support/browser/fixtures.js';
import { listItems } from '../../support/memberActions.js';
import { createCouple, createImage } from '../../support/members.js';
import { connectSocket } from '../../support/socketClient.js';

export const test = base.extend({
  /** Yusuf and Maryam with an open chat. `manSocket` acts for him without a browser. */
  async couple({ server }, provide) {
    const couple = await createCouple(server);
    await provide({ ...couple, manSocket: await connectSocket(server, couple.man) });
  },

  /** `openThread(member, partnerName, contextOptions?)` resolves to a phone that shows their chat. */
  async openThread({ openPhone }, provide) {
    await provide(async (member, partnerName, contextOptions) => {
      const page = await openPhone(member, contextOptions);
      await openChat(page, partnerName);
      return page;
    });
  },
});

export { expect };

export const readStorage = page => page.evaluate(() => JSON.stringify(localStorage));

export const countStoredFiles = page =>
  page.evaluate(async () => (await (await caches.open('rifqa/test/files')).keys()).length);

export const waitForStorage = (page, text) => expect.poll(() => readStorage(page)).toContain(text);

export const getComposer = page => page.getByRole('textbox', { name: 'Message' });

/** Returns the messages that follow the interest's. */
export const listMessages = async ({ man, chatId }) =>
  (await listItems(man, `chats/${chatId}/messages`)).slice(1);

/** Stores the man's texts "Line 1." to "Line `count`." after the interest's message. */
export const insertHistory = ({ services: { db } }, { man, chatId }, count) =>
  db.execute(sql`
    with inserted as (
      insert into messages (id, chat_id, sequence, sender_profile_id, type, text, sent_at)
      select gen_random_uuid(), id, last_sequence + number, ${man.profileId}, 'text',
        'Line ' || number || '.' || repeat(' Rows differ in height.', number % 4),
        last_sent_at + number * interval '1 millisecond'
      from chats, generate_series(1, ${count}::integer) number where id = ${chatId}
      returning sequence, sent_at
    )
    update chats set (last_sequence, last_sent_at) = (select max(sequence), max(sent_at) from inserted)
    where id = ${chatId}`);

export async function sendLibraryPhoto(page) {
  await pressButton(page, 'Send a photo');
  await choosePhotos(page, [await createImage({ width: 2000, height: 1500 })]);
  await pressButton(page, 'Send');
}

/** Opens the thread's photo and resolves to its width in pixels. */
export async function openPhoto(page) {
  await pressButton(page, 'Photo');
  return page
    .getByRole('dialog')
    .getByRole('img', { name: 'Photo' })
    .evaluate(image => image.decode().then(() => image.naturalWidth));
}

export const waitForAudio = page => expect(page.getByRole('timer')).toHaveText(/0:(?!00)/);

/** Holds the record button for a second. Resolves to the function that slides the finger. */
export async function holdRecordButton(page) {
  const button = getButton(page, 'Record a voice note');
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  await page.mouse.down();
  await waitForAudio(page);
  return (offsetX, offsetY) =>
    page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 6 });
}

/** Plays the only voice note on the screen to its end. A note that cannot play shows a banner. */
export async function playToEnd(page) {
  await Promise.all([getButton(page, 'Pause').waitFor(), pressButton(page, 'Play')]);
  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await page.getByRole('alert').allTextContents()).toEqual([]);
}

export const getPlaybackSeconds = async page =>
  Number(await page.getByRole('slider', { name: 'Voice note' }).getAttribute('aria-valuenow'));

export async function expectPlayback(page) {
  await pressButton(page, 'Play');
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);
}
