import sql from 'sql-template-tag';
import {
  createParent,
  inviteSubject,
  NEW_ACCOUNT_FORM,
  submitForm,
} from '../../support/memberActions.js';
import { signIn } from '../../support/members.js';

/** Opens, captures and leaves the screen behind each button. */
async function captureLinkedScreens(app, keysByName) {
  for (const [name, key] of Object.entries(keysByName)) {
    await app.pressButton(key, 'female');
    await app.captureScreen(name);
    await app.pressExactButton('common.back');
  }
}

export async function captureProfileScreens({ seedMembers, openAppAs }) {
  await seedMembers();
  const app = await openAppAs('parent');
  await app.pressButton('family.switch');
  await app.captureScreen('switch-profile');
  await app.closeSheet();
  await app.openTab('Profile');
  await app.captureScreen('profile');
  await captureLinkedScreens(app, {
    edit: 'profile.edit',
    preview: 'profile.preview',
    walis: 'wali.title',
    'verification-pending': 'verification.title',
    consent: 'family.askToConfirm',
    handover: 'family.handOver',
  });

  await app.page.getByRole('radio', { name: 'Yusuf' }).click();
  await app.pressButton('settings.title');
  await app.captureScreen('settings');
  await app.pressButton('settings.units');
  await app.captureScreen('units');
  await app.closeSheet();
  await app.captureScreen('settings-visibility', app.findControl('button', 'profile.delete'));
  await app.pressButton('profile.delete');
  await app.captureScreen('delete-profile');
  await app.closeSheet();
  await captureLinkedScreens(app, {
    password: 'settings.changePassword',
    blocked: 'block.listTitle',
    safety: 'safety.title',
    credits: 'credits.title',
    'delete-account': 'settings.deleteAccount',
  });
}

export async function captureStateScreens({ server, openApp }) {
  const parent = await createParent(server);
  const app = await openApp(parent);
  for (const tab of ['Explore', 'Interests', 'Chats']) {
    await app.openTab(tab);
    await app.captureScreen(`${tab.toLowerCase()}-empty`);
  }
  await app.openTab('Profile');
  await app.pressButton('verification.title');
  await app.captureScreen('verification');
  await app.pressButton('verification.start');
  await app.captureScreen('pose', app.findControl('button', 'verification.openCamera'));
  await app.pressButton('verification.openCamera');
  await app.captureScreen('camera', app.page.getByRole('dialog'));
  await app.pressButton('camera.capture');
  await app.captureScreen('selfie', app.findControl('button', 'verification.submit'));

  const invitation = await inviteSubject(server, parent, 'handover');
  await submitForm(server, invitation.link, NEW_ACCOUNT_FORM);
  const recipient = await openApp(await signIn(server, invitation.to));
  await recipient.captureScreen('awaiting-handover', recipient.page.getByRole('heading'));

  await server.services.db.execute(sql`update profiles set is_taken_down = true`);
  await app.page.reload();
  await app.captureScreen('taken-down', app.findControl('heading', 'family.takenDownTitle'));
  await server.services.db.execute(sql`update accounts set suspension_reason = 'no_consent'`);
  await app.page.reload();
  await app.captureScreen('suspended', app.findControl('heading', 'suspension.title'));
}
