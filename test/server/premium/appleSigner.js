import { createHash, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { addDays } from '@rifqa/rules';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

async function issueCertificate({ name, issuer, isCa, oid, notAfter = addDays(new Date(), 3650) }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: addDays(new Date(), -365),
      notAfter,
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(isCa),
        ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { name, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

/** Builds a chain shaped like Apple's. `overrides` change its `intermediate` or its `leaf`. */
export async function createAppleSigner(overrides = {}) {
  const root = await issueCertificate({ name: 'Root', isCa: true });
  const intermediate = await issueCertificate({
    name: 'Intermediate',
    issuer: root,
    isCa: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    name: 'Leaf',
    issuer: intermediate,
    isCa: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const chain = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    chain,
    rootFingerprint: createHash('sha256').update(root.der).digest('hex').toUpperCase(),
    signClaims: (claims, x5c = chain) =>
      new CompactSign(Buffer.from(JSON.stringify(claims)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
