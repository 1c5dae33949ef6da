import { grantPremium } from '../../support/accountStates.js';
import {
  getButton,
  getHeading,
  openSegment,
  openTab,
  pressButton,
  waitForSocket,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { likeMember, listItems } from '../../support/memberActions.js';
import { createPair, sendInterest } from '../../support/members.js';
import { openProfile } from '../discover/actions.js';

test('check 10: a paying member sees who opened her profile', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  await grantPremium(server, woman);
  const [hisPage, herPage] = [await openPhone(man), await openPhone(woman)];
  await openProfile(hisPage, 'Maryam');
  await expect.poll(() => listItems(woman, 'explore/visits')).toHaveLength(1);

  await openTab(herPage, 'Explore');
  await openSegment(herPage, 'Visited me · 1');
  await pressButton(herPage, /Yusuf/);

  await expect(getHeading(herPage, 'About Yusuf')).toBeVisible();
});

test('a free member sees a count and a teaser until she subscribes', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server);
  await likeMember(man, woman);
  const page = await openPhone(woman);
  await openTab(page, 'Explore');
  await expect(getHeading(page, '1 person liked this profile')).toBeVisible();
  await expect(getButton(page, 'Hidden profile')).not.toContainText('Yusuf');

  await pressButton(page, 'Hidden profile');
  await pressButton(page, 'Subscribe');

  await expect(getButton(page, /Yusuf/)).toBeVisible();
  await expect(getButton(page, 'See who')).toBeHidden();
});

test('the teaser of an interest leads a free member to Interests', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman);
  const page = await openPhone(woman);
  await openTab(page, 'Explore');
  await openSegment(page, 'Interests · 1');

  await pressButton(page, 'See who');

  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('a "New" mark lasts until the member leaves Explore', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  await Promise.all([grantPremium(server, woman), likeMember(man, woman)]);
  const page = await openPhone(woman);
  await waitForSocket(page);
  await openTab(page, 'Explore');
  await expect.poll(() => listItems(woman, 'explore/likes')).toMatchObject([{ isNew: false }]);

  await pressButton(page, /Yusuf/);
  await pressButton(page, 'Back');
  await expect(getButton(page, /Yusuf/)).toContainText('New');

  await openTab(page, 'Chats');
  await openTab(page, 'Explore');
  await expect(getButton(page, /Yusuf/)).not.toContainText('New');
});

test('a free member’s liked profiles are listed until they are unliked', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server);
  await likeMember(man, woman);
  const page = await openPhone(man);
  await openTab(page, 'Explore');
  await pressButton(page, 'Profiles I liked');

  await pressButton(page, /Maryam/);
  await pressButton(page, 'Unlike Maryam');
  await pressButton(page, 'Back');

  await expect(getHeading(page, 'Nobody yet')).toBeVisible();
});
