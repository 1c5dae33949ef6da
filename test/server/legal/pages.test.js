import { LIMITS } from '@rifqa/rules';
import { expect, test } from 'vitest';
import { createHttpClient } from '../../support/httpClient.js';
import { setUpServer } from '../../support/setUpServer.js';

const PATHS = ['/terms', '/privacy', '/child-safety'];

const server = setUpServer({
  environment: { OPERATOR_NAME: 'Nur & <Sons>', OPERATOR_EMAIL: 'legal@rifqa.test' },
});

const getPage = (path, headers) => createHttpClient(server).send('GET', path, undefined, headers);

test.each(PATHS)('%s names the operator and the contact address', async path => {
  const { body } = await getPage(path);

  expect(body).toContain('Nur &amp; &lt;Sons&gt;');
  expect(body).toContain('>legal@rifqa.test</a>');
});

test.each(PATHS)('%s has no missing value', async path => {
  expect((await getPage(path)).body).not.toContain('undefined');
});

test.each(PATHS)('%s is marked as English for an Arabic browser', async path => {
  expect((await getPage(path, { 'accept-language': 'ar' })).body).toContain(
    '<html lang="en" dir="ltr">',
  );
});

test('the terms hold the code of conduct', async () => {
  expect((await getPage('/terms')).body).toContain('<h2 id="conduct">Code of conduct</h2>');
});

test('the privacy notice states the retention that the server applies', async () => {
  expect((await getPage('/privacy')).body).toContain(
    `erased ${LIMITS.evidenceRetentionDays} days after`,
  );
});

test('the privacy notice sets no cookie', async () => {
  expect((await getPage('/privacy')).headers.getSetCookie()).toEqual([]);
});
