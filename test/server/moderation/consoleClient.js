import sql from 'sql-template-tag';
import { createModerator } from '../../../server/src/features/moderation/moderators.js';
import { createHttpClient } from '../../support/httpClient.js';
import { submitSelfie } from '../../support/memberActions.js';
import { generateEmail, PASSWORD } from '../../support/members.js';

/** Keeps cookies and the last page's CSRF token, as a browser does. It follows no redirect. */
export function createConsoleClient(server) {
  const http = createHttpClient(server);
  const cookies = new Map();
  let csrfToken = '';

  async function sendRequest(method, path, payload, headers) {
    const cookie = [...cookies.values()].join('; ');
    const response = await http.send(method, path, payload, { cookie, ...headers });
    for (const line of response.headers.getSetCookie()) {
      cookies.set(line.split('=')[0], line.split(';')[0]);
    }
    csrfToken = String(response.body).match(/name="_csrf" value="(.+?)"/)?.[1] ?? csrfToken;
    const location = response.headers.get('location');
    return { ...response, location, notice: location?.split('notice=')[1] };
  }

  const openPage = (path, headers) => sendRequest('GET', path, undefined, headers);

  function submitForm(path, fields) {
    const entries = Object.entries({ _csrf: csrfToken, ...fields }).flatMap(([name, values]) =>
      [values].flat().map(value => [name, value]),
    );
    return sendRequest('POST', path, new URLSearchParams(entries));
  }

  return {
    openPage,
    submitForm,
    getCsrfToken: () => csrfToken,
    async signIn(email, password = PASSWORD) {
      await openPage('/console/sign-in');
      return submitForm('/console/sign-in', { email, password });
    },
  };
}

/** Returns the signed-in console client of a new moderator, with its `id` and `email`. */
export async function addModerator(server) {
  const moderator = await createModerator(server.services, {
    email: generateEmail(),
    password: PASSWORD,
  });
  const client = createConsoleClient(server);
  await client.signIn(moderator.email);
  await client.openPage('/console/verifications');
  return { ...client, ...moderator };
}

export const findMediaPaths = html =>
  [...html.matchAll(/src="(\/console\/media\/.+?)"/g)].map(match => match[1]);

export const listLoggedEntries = (server, moderator) =>
  server.services.db.queryRows(sql`
    select action, subject_id, code from moderation_log where moderator_id = ${moderator.id} order by id`);

/** Returns the console path of the member's new verification attempt. */
export async function submitAttempt(server, member) {
  const selfieKey = await submitSelfie(member);
  const { id } = await server.services.db.queryRow(sql`
    select id from verification_attempts where selfie_key = ${selfieKey}`);
  return `/console/verifications/${id}`;
}

async function findReportPath(server, condition) {
  const { id } = await server.services.db.queryRow(sql`
    select id from reports where ${condition} order by created_at desc`);
  return `/console/reports/${id}`;
}

/** Returns the console path of the new report. */
export async function submitReport(server, { reporter, target, ...fields }) {
  await reporter.post(`${reporter.path}/members/${target.profileId}/report`, {
    reason: 'harassment',
    ...fields,
  });
  return findReportPath(server, sql`reporter_profile_id = ${reporter.profileId}`);
}

/** Returns the console path of the new report. */
export async function submitPublicReport(server, fields) {
  const email = generateEmail();
  await createHttpClient(server).submitForm('/report-profile', {
    firstName: 'Maryam',
    city: 'Leeds',
    email,
    ...fields,
  });
  return findReportPath(server, sql`contact_email = ${email}`);
}
