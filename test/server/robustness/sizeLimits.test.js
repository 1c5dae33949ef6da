import { LIMITS } from '@rifqa/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import { MAX_WAITING_IMAGES, storeUpload } from '../../../server/src/features/media/uploads.js';
import { BODY_LIMITS } from '../../../server/src/http/bodyLimits.js';
import { createAccount, createImage } from '../../support/members.js';
import { countOutcomes, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { openRequest } from './openRequest.js';

const TOO_LARGE = { status: 413, code: 'too_large' };
const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=part' };
const FILE_PART_HEADER =
  '--part\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n';

const server = setUpServer();
let account;

beforeAll(async () => {
  account = await createAccount(server);
});

const buildNestedBody = depth => (depth === 0 ? 0 : { child: buildNestedBody(depth - 1) });
const buildWideBody = valueCount => ({ ...Array(valueCount).fill(0) });

describe('a body', () => {
  test('is refused by its declared length, before it is sent', async () => {
    const { response } = openRequest(server, '/auth/login', {
      'content-length': BODY_LIMITS.bytes + 1,
    });

    expect(await response).toEqual(TOO_LARGE);
  });

  test('of undeclared length is refused before it ends', async () => {
    const { request, response } = openRequest(server, '/auth/login');
    request.write(' '.repeat(BODY_LIMITS.bytes + 1));

    expect(await response).toEqual(TOO_LARGE);
  });

  test.each([
    ['depth', buildNestedBody],
    ['valueCount', buildWideBody],
  ])('is accepted up to its %s limit and refused above it', async (name, buildBody) => {
    const sendBody = size => account.send('PATCH', '/account', buildBody(size));

    expect((await sendBody(BODY_LIMITS[name])).status).toBe(200);
    expect(await sendBody(BODY_LIMITS[name] + 1)).toMatchObject(TOO_LARGE);
  });
});

describe('an upload', () => {
  test('without a session is refused before it is sent', async () => {
    const { response } = openRequest(server, '/media', MULTIPART_HEADERS);

    expect((await response).code).toBe('unauthorized');
  });

  test('over the limit is refused before it ends', async () => {
    const { request, response } = openRequest(server, '/media', {
      ...MULTIPART_HEADERS,
      authorization: `Bearer ${account.token}`,
    });
    request.write(FILE_PART_HEADER + 'a'.repeat(LIMITS.uploadBytes + 1));

    expect(await response).toEqual(TOO_LARGE);
  });

  test('is refused while the image queue is full', async () => {
    const upload = {
      ownerAccountId: account.accountId,
      purpose: 'selfie',
      bytes: await createImage(),
    };
    const capacity = MAX_WAITING_IMAGES + 1;

    const uploads = startConcurrently(capacity + 1, () => storeUpload(server.services, upload));

    expect(await countOutcomes(uploads)).toEqual({ ok: capacity, rate_limited: 1 });
  });
});
