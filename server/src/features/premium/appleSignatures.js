import { X509Certificate } from 'node:crypto';
import { Refusal } from '@rifqa/rules';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { hasExtension } from './certificateExtensions.js';

const CHAIN_LENGTH = 3;
// 1.2.840.113635.100.6.2.1
const INTERMEDIATE_OID = '2a864886f76364060201';
// 1.2.840.113635.100.6.11.1. Apple's root also certifies developers' keys, which lack it.
const RECEIPT_SIGNER_OID = '2a864886f76364060b01';

const isIssuedBy = (certificate, issuer) =>
  issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }, timestampMs) =>
  Date.parse(validFrom) <= timestampMs && timestampMs <= Date.parse(validTo);

function isTrustedChain(chain, rootFingerprint, signedDate) {
  const [leaf, intermediate, root] = chain;
  return (
    chain.length === CHAIN_LENGTH &&
    root.fingerprint256.replaceAll(':', '') === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_OID) &&
    hasExtension(leaf, RECEIPT_SIGNER_OID) &&
    chain.every(certificate => isValidAt(certificate, signedDate))
  );
}

async function verifyLeafSignature(jws) {
  try {
    const { x5c } = decodeProtectedHeader(jws);
    const chain = x5c.map(base64 => new X509Certificate(Buffer.from(String(base64), 'base64')));
    const { payload } = await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    return { chain, claims: JSON.parse(Buffer.from(payload)) };
  } catch {
    throw new Refusal('receipt_invalid');
  }
}

/** Returns the claims of `jws` if its chain ends at the root with SHA-256 `rootFingerprint`. */
export async function verifyAppleSignature(jws, rootFingerprint) {
  const { chain, claims } = await verifyLeafSignature(jws);
  if (!isTrustedChain(chain, rootFingerprint, claims?.signedDate)) {
    throw new Refusal('receipt_invalid');
  }
  return claims;
}
