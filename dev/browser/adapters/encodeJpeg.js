const MIME_TYPE = 'image/jpeg';

/** Encodes the canvas image `source` at `width` x `height` pixels. `quality` is 1 to 100. */
export async function encodeJpeg(source, { width, height, quality }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: MIME_TYPE, quality: quality / 100 });
  return { uri: URL.createObjectURL(blob), mimeType: MIME_TYPE, byteCount: blob.size };
}
