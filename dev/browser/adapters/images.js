import { encodeJpeg } from './encodeJpeg.js';
import { fetchBlob } from './fetchBlob.js';

async function pickFromLibrary({ limit }) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: limit > 1, hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return [...input.files]
    .slice(0, limit)
    .map(file => ({ uri: URL.createObjectURL(file), mimeType: file.type }));
}

async function resizeImage(uri, { maxEdge, quality }) {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const scaleEdge = length => Math.max(1, Math.round(length * scale));
  return encodeJpeg(bitmap, {
    width: scaleEdge(bitmap.width),
    height: scaleEdge(bitmap.height),
    quality,
  });
}

function prefetchImages(urls) {
  for (const url of urls) {
    new Image().src = url;
  }
}

async function clearImageCache() {
  // Images are in the browser's HTTP cache, which a page cannot clear.
}

export const images = { pickFromLibrary, resizeImage, prefetchImages, clearImageCache };
