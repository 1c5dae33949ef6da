import { LIMITS } from '@rifqa/rules';
import { raw } from 'sql-template-tag';
import { beforeAll, expect, test } from 'vitest';
import { createCouple } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { addModerator, submitPublicReport, submitReport } from './consoleClient.js';

const server = setUpServer();
let moderator;
beforeAll(async () => {
  moderator = await addModerator(server);
});

async function listReportPaths(queryString) {
  const { body } = await moderator.openPage(`/console/reports?${queryString}`);
  return body.match(/\/console\/reports\/[\w-]+/g);
}

test('reports are paged gravest first, then oldest', async () => {
  const { man: target, woman: reporter } = await createCouple(server);
  const mildestPath = await submitReport(server, { reporter, target, reason: 'unlisted' });
  const consentPaths = [];
  while (consentPaths.length < LIMITS.pageSize - 1) {
    consentPaths.push(await submitPublicReport(server));
  }
  const gravestPath = await submitReport(server, { reporter, target, reason: 'under_age' });

  expect(await listReportPaths('page=1')).toEqual([gravestPath, ...consentPaths]);
  expect(await listReportPaths('page=2')).toEqual([mildestPath]);
});

test('a decided report moves to the closed list', async () => {
  const path = await submitPublicReport(server);
  await moderator.submitForm(`${path}/decision`, { action: 'dismiss' });

  expect(await listReportPaths('list=closed')).toContain(path);
});

test.each(['page=0', 'page=x', 'list=all'])('the query %s is refused', async queryString => {
  expect((await moderator.openPage(`/console/reports?${queryString}`)).status).toBe(400);
});

test('the log page lists views apart from decisions', async () => {
  await moderator.openPage('/console/suspensions');

  expect((await moderator.openPage('/console/log?kind=views')).body).toContain(
    'Listed suspended accounts',
  );
  expect((await moderator.openPage('/console/log')).body).not.toContain(
    'Listed suspended accounts',
  );
});

test.each([
  "update moderation_log set action = 'dismiss'",
  'delete from moderation_log',
  'truncate moderation_log',
])('the database refuses "%s"', async statement => {
  await expect(server.services.db.execute(raw(statement))).rejects.toThrow('append-only');
});
