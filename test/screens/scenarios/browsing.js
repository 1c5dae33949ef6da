import { getCard, getVisibleText } from '../../support/browser/actions.js';

export async function captureDiscoverScreens({ t, seedMembers, openAppAs }) {
  await seedMembers();
  const app = await openAppAs('idris');
  const { page } = app;
  await app.captureScreen('discover', getCard(page, 'Maryam'));

  await app.pressMember('Maryam');
  await app.captureScreen('profile', app.findControl('button', 'interests.send'));
  await app.pressButton('photos.view');
  await app.captureScreen('photo-viewer', page.getByRole('dialog'));
  await app.closeSheet();
  await app.captureScreen('profile-facts', getVisibleText(page, t('fields.height')));
  await app.pressButton('common.more');
  await app.captureScreen('profile-menu');
  await app.pressButton('report.action');
  await app.captureScreen('report');
  await app.closeSheet();
  await app.pressButton('common.more');
  await app.pressButton('block.action');
  await app.captureScreen('block');
  await app.closeSheet();
  await app.pressButton('interests.send');
  await app.pressButton('interests.openers.general.label');
  await app.captureScreen('interest-composer');
  await app.closeSheet();
  await app.pressExactButton('common.back');

  await app.pressButton('filters.title');
  await app.findControl('switch', 'filters.anywhere').click();
  await app.captureScreen('filters');
  await app.findControl('checkbox', 'choices.faithLevel.not_practicing', 'female').click();
  await app.pressButton('filters.more');
  await app.captureScreen('filters-more', app.findControl('group', 'fields.prayer'));
  await app.pressButton('fields.ethnicity');
  await app.captureScreen('upgrade');
  await app.closeSheet();
  await app.pressExactButton('filters.apply');
  await app.captureScreen('discover-empty', app.findControl('heading', 'discover.emptyTitle'));
  await page.context().setOffline(true);
  await app.openTab('Explore');
  await app.captureScreen('offline', app.findControl('button', 'common.retry'));
}

export async function captureInterestScreens({ seedMembers, openAppAs }) {
  await seedMembers();
  const app = await openAppAs('idris');
  await app.openTab('Explore');
  await app.captureScreen('explore-free', app.findControl('button', 'explore.seeWho'));
  await app.pressButton('explore.seeWho');
  await app.captureScreen('premium');
  await app.pressExactButton('common.back');
  await app.pressButton('explore.likedProfiles');
  await app.captureScreen('liked-profiles');
  await app.pressExactButton('common.back');

  await app.openTab('Interests');
  await app.openSegment('interests.sent');
  await app.captureScreen('interests-sent');
  await app.openSegment('interests.received');
  await app.captureScreen('interests-received');
  await app.pressExactButton('interests.accept');
  await app.captureScreen(
    'interest-accepted',
    app.findControl('heading', 'interests.acceptedTitle'),
  );
}
