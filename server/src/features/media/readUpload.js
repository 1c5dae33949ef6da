import { once } from 'node:events';
import { Refusal } from '@rifqa/rules';

async function readFilePart(request) {
  const part = await request.file();
  if (!part) return {};
  // `toBuffer` alone would read an oversized file to its end before it refused it.
  const bytes = await Promise.race([part.toBuffer(), once(part.file, 'limit')]);
  return { purpose: part.fields.purpose?.value, bytes, isTruncated: part.file.truncated };
}

/** Returns the `purpose` and `bytes` of a multipart upload. Either can be missing. */
export async function readUpload(request) {
  const { isTruncated, ...upload } = await readFilePart(request).catch(error => {
    throw new Refusal(error.statusCode === 413 ? 'too_large' : 'invalid', { field: 'file' });
  });
  if (isTruncated) throw new Refusal('too_large', { field: 'file' });
  return upload;
}
