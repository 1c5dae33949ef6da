import { field, LIMITS } from '@rifqa/rules';
import { array, object, string } from 'yup';
import { PUBLIC } from '../../http/authorize.js';
import { consoleQuerySchema } from './numberedPages.js';
import { canLinkProfile, linkProfile, searchProfiles } from './publicReports.js';
import { redirectWithNotice } from './rendering.js';
import { decideReport, listAvailableActions, REPORT_ACTIONS } from './reportDecisions.js';
import { listReports, REPORT_LISTS, viewReport } from './reportQueue.js';

const QUEUE_PATH = '/console/reports';

const listQuerySchema = consoleQuerySchema.shape({
  list: string().oneOf(REPORT_LISTS).default('open'),
});

const searchQuerySchema = consoleQuerySchema.shape({
  firstName: field.line(LIMITS.nameLength).default(''),
  city: field.line(100).default(''),
});

const decisionSchema = object({
  action: string().oneOf(REPORT_ACTIONS).required(),
  profileId: field.id().nullable().default(null),
  reason: field
    .choice('reportReason')
    .when('action', { is: 'suspend', then: schema => schema.required() }),
  // A form sends one ticked checkbox as a string, and several as an array.
  photoKeys: array(field.id().required())
    .transform(value => [...new Set([value].flat())])
    .default([]),
});

const linkSchema = object({ profileId: field.id().required() });

export async function registerReportPages(app, { services }) {
  app.get(
    QUEUE_PATH,
    { ...PUBLIC, schema: { querystring: listQuerySchema } },
    async ({ query }, reply) =>
      reply.sendConsolePage('reports', {
        lists: REPORT_LISTS,
        list: query.list,
        results: await listReports(services, query),
      }),
  );

  app.get(
    `${QUEUE_PATH}/:reportId`,
    { ...PUBLIC, schema: { querystring: searchQuerySchema } },
    async ({ moderator, params, query }, reply) => {
      const report = await viewReport(services, moderator, params.reportId);
      const isSearching = canLinkProfile(report) && query.firstName !== '';
      return reply.sendConsolePage('report', {
        report,
        actions: listAvailableActions(report),
        canLinkProfile: canLinkProfile(report),
        searchTerms: isSearching ? query : report.evidence,
        results: isSearching
          ? await searchProfiles(services, moderator, { ...params, ...query })
          : null,
      });
    },
  );

  app.post(
    `${QUEUE_PATH}/:reportId/link`,
    { ...PUBLIC, schema: { body: linkSchema } },
    async ({ moderator, params, body }, reply) => {
      const outcome = await linkProfile(services, moderator, { ...params, ...body });
      return redirectWithNotice(reply, `${QUEUE_PATH}/${params.reportId}`, outcome);
    },
  );

  app.post(
    `${QUEUE_PATH}/:reportId/decision`,
    { ...PUBLIC, schema: { body: decisionSchema } },
    async ({ moderator, params, body }, reply) => {
      const outcome = await decideReport(services, moderator, { ...params, ...body });
      const isApplied = outcome === body.action;
      return redirectWithNotice(
        reply,
        isApplied ? QUEUE_PATH : `${QUEUE_PATH}/${params.reportId}`,
        outcome,
      );
    },
  );
}
