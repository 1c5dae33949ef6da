import { pageQuerySchema, reportSchema } from '@rifqa/rules';
import { getRequestReader } from '../../access/chats.js';
import { requireKnownMember } from '../../access/profiles.js';
import { blockMember, listBlocks, removeBlock } from './blocks.js';
import { reportMember, requireChatPartner } from './reports.js';

const MEMBER_PATH = '/profiles/:profileId/members/:memberId';

export async function registerSafetyRoutes(app, { services }) {
  app.put(`${MEMBER_PATH}/block`, async ({ profile, params }) => {
    const member = await requireKnownMember(services, profile, params.memberId);
    await blockMember(services, profile, member);
  });

  app.get('/account/blocks', { schema: { querystring: pageQuerySchema } }, ({ account, query }) =>
    listBlocks(services, account.id, query.cursor),
  );

  app.delete('/account/blocks/:blockId', ({ account, params }) =>
    removeBlock(services, account.id, params.blockId),
  );

  app.post(`${MEMBER_PATH}/report`, { schema: { body: reportSchema } }, async request => {
    const { profile, params, body } = request;
    const target = await requireKnownMember(services, profile, params.memberId);
    await reportMember(services, { ...body, reader: getRequestReader(request), target });
    if (body.alsoBlock) await blockMember(services, profile, target);
  });

  app.post('/wali/chats/:chatId/report', { schema: { body: reportSchema } }, async request => {
    const { chatId } = request.params;
    const reader = getRequestReader(request);
    const target = await requireChatPartner(services, reader, chatId);
    await reportMember(services, { ...request.body, reader, target, chatId });
  });
}
