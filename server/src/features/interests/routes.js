import { interestSchema, pageQuerySchema } from '@rifqa/rules';
import { getAllowance } from './allowance.js';
import { acceptInterest, declineInterest, sendInterest, withdrawInterest } from './interests.js';
import { INTEREST_DIRECTIONS, listInterests } from './lists.js';

const PATH = '/profiles/:profileId/interests';

export async function registerInterestRoutes(app, { services }) {
  app.post(PATH, { schema: { body: interestSchema } }, ({ profile, body }) =>
    sendInterest(services, profile, body),
  );

  app.get(`${PATH}/allowance`, ({ profile }) => getAllowance(services, profile));

  for (const direction of INTEREST_DIRECTIONS) {
    app.get(
      `${PATH}/${direction}`,
      { schema: { querystring: pageQuerySchema } },
      ({ profile, query }) => listInterests(services, profile, { direction, cursor: query.cursor }),
    );
  }

  app.post(`${PATH}/:interestId/accept`, ({ profile, params }) =>
    acceptInterest(services, profile, params.interestId),
  );

  app.post(`${PATH}/:interestId/decline`, ({ profile, params }) =>
    declineInterest(services, profile, params.interestId),
  );

  app.post(`${PATH}/:interestId/withdraw`, ({ profile, params }) =>
    withdrawInterest(services, profile, params.interestId),
  );
}
