import { Buffer } from 'node:buffer';
import { X509Certificate } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, jwtVerify } from 'jose';
import { InvalidProofError } from '../entitlement/InvalidProofError.js';
import { readExtensionIds } from './readExtensionIds.js';

// The SHA-256 fingerprint of Apple Root CA - G3 (apple.com/certificateauthority).
const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

// That root also certifies developers' keys. These extensions mark the App Store's own chain.
const RECEIPT_SIGNER_EXTENSION_ID = '2a864886f76364060b01'; // 1.2.840.113635.100.6.11.1
const INTERMEDIATE_EXTENSION_ID = '2a864886f76364060201'; // 1.2.840.113635.100.6.2.1

/** Resolves with the payload of a JWS that the App Store signed, or throws InvalidProofError. */
export async function verifyAppleSignature(jws, rootFingerprint = APPLE_ROOT_FINGERPRINT) {
  try {
    const chain = decodeProtectedHeader(jws).x5c.map(
      (base64) => new X509Certificate(Buffer.from(base64, 'base64')),
    );
    // A stored proof outlives its certificate, so validity is checked at the time of signing.
    assertAppStoreChain(chain, rootFingerprint, decodeJwt(jws).signedDate);
    const { payload } = await jwtVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    return payload;
  } catch (cause) {
    throw new InvalidProofError(`The JWS is not valid: ${cause.message}`, { cause });
  }
}

function assertAppStoreChain(chain, rootFingerprint, signedAt) {
  const [leaf, intermediate, root] = chain;
  if (chain.length !== 3 || root.fingerprint256 !== rootFingerprint) {
    throw new Error('x5c is not three certificates that end in the pinned root.');
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('A certificate in x5c is not issued by the next one.');
  }
  if (
    !readExtensionIds(leaf).includes(RECEIPT_SIGNER_EXTENSION_ID) ||
    !readExtensionIds(intermediate).includes(INTERMEDIATE_EXTENSION_ID)
  ) {
    throw new Error('A certificate in x5c lacks its App Store extension.');
  }
  if (!chain.every((certificate) => isValidAt(certificate, signedAt))) {
    throw new Error(`A certificate in x5c is not valid at signedDate ${signedAt}.`);
  }
}

function isIssuedBy(certificate, issuer) {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }, time) {
  return Date.parse(validFrom) <= time && time <= Date.parse(validTo);
}
