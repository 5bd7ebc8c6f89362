const EXTENSIONS_TAG = 0xa3;
const LONG_FORM_FLAG = 0x80;

/**
 * Returns the object identifiers of an X509Certificate's extensions, as hexadecimal DER.
 * node:crypto does not expose them. RFC 5280, section 4.1, gives the structure.
 */
export function readExtensionIds(certificate) {
  const [signedCertificate] = readDerElements(certificate.raw);
  const [tbsCertificate] = readDerElements(signedCertificate.content);
  const field = readDerElements(tbsCertificate.content).find(({ tag }) => tag === EXTENSIONS_TAG);
  if (!field) return [];

  const [extensions] = readDerElements(field.content);
  return readDerElements(extensions.content).map((extension) => {
    const [identifier] = readDerElements(extension.content);
    return identifier.content.toString('hex');
  });
}

/** Splits a buffer of consecutive tag-length-value elements. */
function readDerElements(buffer) {
  const elements = [];
  let offset = 0;
  while (offset < buffer.length) {
    const [tag, lengthByte] = buffer.subarray(offset);
    const lengthSize = lengthByte > LONG_FORM_FLAG ? lengthByte - LONG_FORM_FLAG : 0;
    const length = lengthSize > 0 ? buffer.readUIntBE(offset + 2, lengthSize) : lengthByte;
    const contentOffset = offset + 2 + lengthSize;
    offset = contentOffset + length;
    elements.push({ tag, content: buffer.subarray(contentOffset, offset) });
  }
  return elements;
}
