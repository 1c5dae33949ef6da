import { getCard } from '../../support/browser/actions.js';

/** Three screens for a quick review of a translation. The other scenarios visit them too. */
export async function captureOverviewScreens({ openApp, seedMembers, openAppAs }) {
  const visitor = await openApp();
  await visitor.captureScreen('welcome', visitor.findControl('button', 'settings.language'));

  await seedMembers();
  const app = await openAppAs('idris');
  await app.captureScreen('discover', getCard(app.page, 'Maryam'));
  await app.openTab('Chats');
  await app.pressMember('Amina');
  await app.captureScreen('chat');
}
