import parseRange from 'range-parser';

/** Sends `bytes`, or the single range that the request asks for. */
export function sendBytes(reply, bytes, contentType) {
  const ranges = parseRange(bytes.length, reply.request.headers.range ?? '');
  const isUnsatisfiable = ranges === -1;
  reply.type(contentType).header('accept-ranges', 'bytes');
  if (isUnsatisfiable) {
    return reply.code(416).header('content-range', `bytes */${bytes.length}`).send();
  }
  if (ranges.type !== 'bytes' || ranges.length !== 1) return reply.send(bytes);

  const [{ start, end }] = ranges;
  return reply
    .code(206)
    .header('content-range', `bytes ${start}-${end}/${bytes.length}`)
    .send(bytes.subarray(start, end + 1));
}
