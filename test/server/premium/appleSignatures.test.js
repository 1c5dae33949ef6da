import { addDays } from '@rifqa/rules';
import { expect, test } from 'vitest';
import { verifyAppleSignature } from '../../../server/src/features/premium/appleSignatures.js';
import { createAppleSigner } from './appleSigner.js';

const CLAIMS = { productId: 'rifqa.premium.1m', signedDate: Date.now() };
const apple = await createAppleSigner();
const forger = await createAppleSigner();

const encodeSegment = value => Buffer.from(JSON.stringify(value)).toString('base64url');

const expectInvalidSignature = (jws, signer = apple) =>
  expect(verifyAppleSignature(jws, signer.rootFingerprint)).rejects.toMatchObject({
    code: 'receipt_invalid',
  });

test('returns the claims signed under the trusted root', async () => {
  expect(await verifyAppleSignature(await apple.signClaims(CLAIMS), apple.rootFingerprint)).toEqual(
    CLAIMS,
  );
});

test.each([
  ['root', forger.chain],
  ['intermediate', [forger.chain[0], forger.chain[1], apple.chain[2]]],
  ['leaf', [forger.chain[0], apple.chain[1], apple.chain[2]]],
  ['signature', apple.chain],
])('refuses a forged %s', async (_, chain) => {
  await expectInvalidSignature(await forger.signClaims(CLAIMS, chain));
});

test.each([
  ['a leaf without the receipt-signing extension', { leaf: { oid: '1.2.840.113635.100.6.32' } }],
  ['an intermediate without its extension', { intermediate: { oid: null } }],
  ['an intermediate that is not a CA', { intermediate: { isCa: false } }],
  ['a leaf that expired before signedDate', { leaf: { notAfter: addDays(new Date(), -1) } }],
])('refuses %s', async (_, overrides) => {
  const signer = await createAppleSigner(overrides);
  await expectInvalidSignature(await signer.signClaims(CLAIMS), signer);
});

test('accepts a leaf that expired after signedDate', async () => {
  const signer = await createAppleSigner({ leaf: { notAfter: addDays(new Date(), -1) } });
  const claims = { signedDate: addDays(new Date(), -2).getTime() };
  expect(
    await verifyAppleSignature(await signer.signClaims(claims), signer.rootFingerprint),
  ).toEqual(claims);
});

test.each([0, 2, 4])('refuses a chain of %i certificates', async length => {
  await expectInvalidSignature(
    await apple.signClaims(CLAIMS, [...apple.chain, apple.chain[2]].slice(0, length)),
  );
});

test('refuses claims that were changed after signing', async () => {
  const [header, , signature] = (await apple.signClaims(CLAIMS)).split('.');
  await expectInvalidSignature(
    [header, encodeSegment({ ...CLAIMS, productId: 'rifqa.premium.12m' }), signature].join('.'),
  );
});

test('refuses an unsigned token', async () => {
  await expectInvalidSignature(
    `${encodeSegment({ alg: 'none', x5c: apple.chain })}.${encodeSegment(CLAIMS)}.`,
  );
});
