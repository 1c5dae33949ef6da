import { expect, test } from 'vitest';
import {
  createParent,
  inviteSubject,
  inviteWali,
  openUrl,
  submitForm,
} from '../../support/memberActions.js';
import { createWoman } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';

const MARKUP_NAME = "Nur <b>Ain</b> & O'Neil";
const ESCAPED_NAME = 'Nur &lt;b&gt;Ain&lt;/b&gt; &amp; O&#39;Neil';
const server = setUpServer();

test.each([
  ['wali', parent => inviteWali(server, parent, { name: MARKUP_NAME })],
  ['consent', parent => inviteSubject(server, parent, 'consent')],
  ['handover', parent => inviteSubject(server, parent, 'handover')],
])('a name with markup stays text in the %s email and page', async (_, sendInvitation) => {
  const email = await sendInvitation(await createParent(server, { firstName: MARKUP_NAME }));
  expect(email.subject).toContain(MARKUP_NAME);
  for (const html of [email.html, (await openUrl(server, email.link)).body]) {
    expect(html).toContain(ESCAPED_NAME);
    expect(html).not.toContain('<b>');
  }
});

test.each(['$t(brand.name)', '{{name}}', '$& $1', '<%= 1 %>', 'نور الهدى'])(
  'the name %s is not interpreted by the templates',
  async name => {
    const { text } = await inviteWali(server, await createWoman(server), { name });
    expect(text).toContain(`${name}, Maryam is looking`);
  },
);

test('a line break in a name does not reach the subject header', async () => {
  const woman = await createWoman(server, { firstName: 'Nur\r\nAin' });
  expect((await inviteWali(server, woman)).subject).toContain('Nur Ain');
});

test('a refused form escapes what was typed', async () => {
  const { body } = await submitForm(server, '/report-profile', {
    firstName: '"><b>',
    details: '</textarea><b>',
  });
  expect(body).toContain('value="&quot;&gt;&lt;b&gt;"');
  expect(body).not.toContain('<b>');
});
