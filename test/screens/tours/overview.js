import { getCard } from '../../support/browser/actions.js';

/** Three screens that show a language at a glance. The other tours visit them too. */
export async function tourOverview({ openApp, seedMembers, openAppAs }) {
  const visitor = await openApp();
  await visitor.captureScreen('welcome', visitor.findControl('button', 'settings.language'));

  await seedMembers();
  const app = await openAppAs('idris');
  await app.captureScreen('discover', getCard(app.page, 'Maryam'));
  await app.openTab('Chats');
  await app.pressPerson('Amina');
  await app.captureScreen('chat');
}
