import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

const TAGS = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  objectId: 0x06,
  utf8String: 0x0c,
  generalizedTime: 0x18,
  sequence: 0x30,
  set: 0x31,
  version: 0xa0,
  extensions: 0xa3,
};

const ECDSA_WITH_SHA256 = '1.2.840.10045.4.3.2';
const COMMON_NAME = '2.5.4.3';
const BASIC_CONSTRAINTS = '2.5.29.19';

/**
 * Creates a P-256 key and its X.509 certificate, self-signed unless `issuer` (an earlier result)
 * is given. node:crypto reads certificates but cannot write them.
 */
export function createCertificate({
  name,
  issuer,
  isAuthority = false,
  extensionIds = [],
  validFrom = '2000-01-01',
  validTo = '2100-01-01',
}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const algorithm = encode('sequence', encodeObjectId(ECDSA_WITH_SHA256));
  const constraints = isAuthority ? encode('boolean', [0xff]) : [];
  const extensions = [
    encodeExtension(BASIC_CONSTRAINTS, encode('sequence', constraints)),
    ...extensionIds.map((id) => encodeExtension(id, encode('null'))),
  ];
  const tbsCertificate = encode(
    'sequence',
    encode('version', encode('integer', [2])),
    encode('integer', [1]),
    algorithm,
    encodeName(issuer?.name ?? name),
    encode('sequence', encodeDate(validFrom), encodeDate(validTo)),
    encodeName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    encode('extensions', encode('sequence', ...extensions)),
  );
  const signature = sign('sha256', tbsCertificate, issuer?.privateKey ?? privateKey);
  const der = encode('sequence', tbsCertificate, algorithm, encode('bitString', [0], signature));
  return { name, privateKey, certificate: new X509Certificate(der) };
}

function encode(tagName, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from([TAGS[tagName], ...encodeLength(content.length)]), content]);
}

function encodeLength(length) {
  if (length < 0x80) return [length];
  return length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
}

function encodeObjectId(dottedId) {
  const [first, second, ...arcs] = dottedId.split('.').map(Number);
  return encode('objectId', [first * 40 + second], ...arcs.map(encodeBase128));
}

function encodeBase128(value) {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

function encodeName(name) {
  const attribute = encode('sequence', encodeObjectId(COMMON_NAME), encode('utf8String', name));
  return encode('sequence', encode('set', attribute));
}

function encodeDate(isoDate) {
  return encode('generalizedTime', `${isoDate.replaceAll('-', '')}000000Z`);
}

function encodeExtension(id, value) {
  return encode('sequence', encodeObjectId(id), encode('octetString', value));
}
