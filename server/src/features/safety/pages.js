import { field, LIMITS, parseInput } from '@rifqa/rules';
import { object } from 'yup';
import { PUBLIC } from '../../http/authorize.js';
import { EMAIL_FIELD } from '../../pages/formFields.js';
import { handleForm } from '../../pages/pageSupport.js';
import { submitPublicReport } from './reports.js';

const publicReportSchema = object({
  firstName: field.line(LIMITS.nameLength).required(),
  city: field.line(100).required(),
  details: field.text(LIMITS.reportLength).default(''),
  email: field.email(),
});

const REPORT_PAGE = {
  name: 'reportProfile',
  forms: [
    {
      fields: [
        { name: 'firstName', type: 'text' },
        { name: 'city', type: 'text' },
        { name: 'details', type: 'textarea' },
        EMAIL_FIELD,
      ],
      button: 'sendReport',
    },
  ],
};

export async function registerSafetyPages(app, { services }) {
  app.get('/report-profile', PUBLIC, (request, reply) => reply.sendPage(REPORT_PAGE));

  app.post('/report-profile', PUBLIC, ({ body, ip }, reply) =>
    handleForm(reply, REPORT_PAGE, async () => {
      await submitPublicReport(services, parseInput(publicReportSchema, body), ip);
      return { name: 'reportReceived' };
    }),
  );
}
