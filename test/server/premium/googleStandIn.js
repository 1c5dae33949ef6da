import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const CLIENT_EMAIL = 'billing@rifqa.test';
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.rifqa/purchases';

/**
 * Serves Google's token and subscription endpoints on loopback. `subscriptions` maps a purchase
 * token to its resource, whose `lookupStatus` or `acknowledgeStatus` makes that call fail.
 */
export async function startGoogleStandIn() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map();
  const accessTokens = [];
  const app = Fastify({ forceCloseConnections: true }).register(formBody);

  app.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${app.listeningOrigin}/token`,
    });
    const isValid =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isValid) return reply.code(400).send({ error: 'invalid_grant' });
    accessTokens.push(randomUUID());
    return { access_token: accessTokens.at(-1), expires_in: 3600, token_type: 'Bearer' };
  });

  async function onRequest({ headers }, reply) {
    if (!accessTokens.some(token => headers.authorization === `Bearer ${token}`)) {
      return reply.code(401).send();
    }
  }

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, { onRequest }, ({ params }, reply) => {
    const { lookupStatus = 200, ...subscription } = subscriptions.get(params.token) ?? {
      lookupStatus: 400,
    };
    return reply.code(lookupStatus).send(subscription);
  });

  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:call`,
    { onRequest },
    ({ params }, reply) => {
      const [token, method] = params.call.split(':');
      const subscription = subscriptions.get(token);
      if (method !== 'acknowledge') return reply.code(404).send();
      if (subscription.acknowledgeStatus) return reply.code(subscription.acknowledgeStatus).send();
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.code(204).send();
    },
  );

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return {
    subscriptions,
    accessTokens,
    clientOptions: { serviceAccount, tokenUrl: `${url}/token`, apiUrl: url },
    close: () => app.close(),
  };
}
