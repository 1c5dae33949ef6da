export async function captureChatScreens({ seedMembers, openAppAs }) {
  await seedMembers();
  const app = await openAppAs('amina');
  await app.openTab('Explore');
  await app.captureScreen('explore-paid');
  await app.openTab('Chats');
  await app.captureScreen('chats');
  await app.pressMember('Hamza');
  await app.captureScreen('chat-ended');
  await app.pressExactButton('common.back');

  await app.pressMember('Idris');
  await app.captureScreen('chat');
  await app.pressButton('reveal.action');
  await app.captureScreen('reveal');
  await app.closeSheet();
  await app.pressButton('common.more');
  await app.captureScreen('chat-menu');
  await app.pressButton('chat.end');
  await app.captureScreen('end-chat');
  await app.closeSheet();
  await app.pressButton('voice.record');
  await app.captureScreen('recording', app.findControl('button', 'common.discard'));

  const wali = await openAppAs('wali');
  await wali.captureScreen('wali-view', wali.findControl('heading', 'waliView.chatsOf'));
  await wali.pressMember('Bilal');
  await wali.captureScreen('wali-thread');
  await wali.pressButton('chat.end');
  await wali.captureScreen('wali-end-chat');
  await wali.closeSheet();
  await wali.pressMember('Bilal');
  await wali.captureScreen('wali-suitor');
}
