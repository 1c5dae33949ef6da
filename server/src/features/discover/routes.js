import { filtersSchema, pageQuerySchema } from '@rifqa/rules';
import { listCandidates } from './candidates.js';
import { getFilters, saveFilters } from './filters.js';

const PATH = '/profiles/:profileId';

export async function registerDiscoverRoutes(app, { services }) {
  app.get(`${PATH}/filters`, ({ profile }) => getFilters(services, profile.id));

  app.put(`${PATH}/filters`, { schema: { body: filtersSchema } }, ({ profile, body }) =>
    saveFilters(services, profile, body),
  );

  app.get(`${PATH}/discover`, { schema: { querystring: pageQuerySchema } }, ({ profile, query }) =>
    listCandidates(services, profile, query.cursor),
  );
}
