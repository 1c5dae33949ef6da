import multipart from '@fastify/multipart';
import { LIMITS, MEDIA_PURPOSES, Refusal } from '@rifqa/rules';
import { object, string } from 'yup';
import { requireViewableMedia } from '../../access/media.js';
import { PUBLIC } from '../../http/authorize.js';
import { consumeRateLimit } from '../../security/rateLimits.js';
import { readUpload } from './readUpload.js';
import { sendBytes } from './sendBytes.js';
import { createUrlSigner, decodeUrlToken } from './signedUrls.js';
import { storeUpload } from './uploads.js';

const renditionSchema = object({
  rendition: string().oneOf(['full', 'card', 'thumbnail', 'blurred']).default('full'),
});

export async function registerMediaRoutes(app, { services }) {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 4, fieldSize: 100 },
  });

  app.post('/media', async request => {
    const { account } = request;
    if (account.role === 'wali') throw new Refusal('wali_read_only');
    await consumeRateLimit(services, 'upload', account.id);
    const { purpose, bytes } = await readUpload(request);
    if (!bytes?.length) throw new Refusal('required', { field: 'file' });
    if (!MEDIA_PURPOSES.includes(purpose)) throw new Refusal('invalid', { field: 'purpose' });
    return { key: await storeUpload(services, { ownerAccountId: account.id, purpose, bytes }) };
  });

  app.get(
    '/media/:key',
    { schema: { querystring: renditionSchema } },
    async ({ account, params, query }) => {
      const grant = { key: params.key, accountId: account.id };
      const { isClear } = await requireViewableMedia(services, grant);
      return { url: createUrlSigner(services, grant)(isClear ? query.rendition : 'blurred') };
    },
  );

  app.get('/files/:token/:rendition(^[a-z]+$)', PUBLIC, async ({ params }, reply) => {
    const grant = decodeUrlToken(services, params.token);
    const media = await requireViewableMedia(services, grant);
    const isAllowed = media.isClear || params.rendition === 'blurred';
    const bytes =
      isAllowed && (await services.mediaStore.getRendition(media.key, params.rendition));
    if (!bytes) throw new Refusal('media_unavailable');

    // Revealed photos and chat media keep the default of `no-store`.
    if (media.purpose === 'profile_photo' && !grant.chatId) {
      reply.header('cache-control', 'private, max-age=86400');
    }
    return sendBytes(reply, bytes, media.contentType);
  });
}
