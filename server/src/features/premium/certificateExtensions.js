// node:crypto does not expose a certificate's extensions, so they are read from its DER encoding.

const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

/** Splits DER `bytes` into its consecutive `{tag, content}` elements. */
function readElements(bytes) {
  const elements = [];
  let offset = 0;
  while (offset < bytes.length) {
    const [tag, lengthByte] = bytes.subarray(offset);
    const lengthSize = lengthByte > LONG_LENGTH_FLAG ? lengthByte - LONG_LENGTH_FLAG : 0;
    const length = lengthSize > 0 ? bytes.readUIntBE(offset + 2, lengthSize) : lengthByte;
    const contentOffset = offset + 2 + lengthSize;
    offset = contentOffset + length;
    elements.push({ tag, content: bytes.subarray(contentOffset, offset) });
  }
  return elements;
}

const readFirstContent = bytes => readElements(bytes)[0].content;

/** `oidHex` is the DER content of the extension's object identifier (RFC 5280, section 4.1). */
export function hasExtension(certificate, oidHex) {
  const signedFields = readElements(readFirstContent(readFirstContent(certificate.raw)));
  const extensionsField = signedFields.find(({ tag }) => tag === EXTENSIONS_TAG);
  if (!extensionsField) return false;
  return readElements(readFirstContent(extensionsField.content)).some(
    extension => readFirstContent(extension.content).toString('hex') === oidHex,
  );
}
