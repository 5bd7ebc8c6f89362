import { SignJWT } from 'jose';
import { createCertificate } from './createCertificate';

/** Creates a chain shaped like the App Store's. `overrides` alter its `leaf` or `intermediate`. */
export function createAppStoreSigner(overrides = {}) {
  const root = createCertificate({ name: 'Test root', isAuthority: true });
  const intermediate = createCertificate({
    name: 'Test intermediate',
    issuer: root,
    isAuthority: true,
    extensionIds: ['1.2.840.113635.100.6.2.1'],
    ...overrides.intermediate,
  });
  const leaf = createCertificate({
    name: 'Test receipt signer',
    issuer: intermediate,
    extensionIds: ['1.2.840.113635.100.6.11.1'],
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );

  return {
    rootFingerprint: root.certificate.fingerprint256,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
