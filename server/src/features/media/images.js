import { LIMITS, Refusal } from '@rifqa/rules';
import sharp from 'sharp';

const CARD_SIZE = { width: 900, height: 1200 };
const JPEG_OPTIONS = { quality: 80 };
// Optimized coding buffers the whole image, and glibc then keeps that memory for every thread.
const LARGE_JPEG_OPTIONS = { ...JPEG_OPTIONS, optimizeCoding: false };
const THUMBNAIL_EDGE = 240;
const BLUR_SOURCE_EDGE = 16;
const TEASER_SOURCE_EDGE = 4;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
// The first box of a HEIC file lists its brands, four characters each. sharp cannot decode one.
const HEIC_HEADER = /^.{4}ftyp(.{4})*hei[cx]/s;
const HEADER_BYTES = 64;

// Every upload is different, so the operation cache would only hold memory.
sharp.cache(false);

/** Returns an upright JPEG with no metadata. Only decoding shows that a file is a valid image. */
async function normalizeImage(bytes) {
  if (HEIC_HEADER.test(bytes.toString('latin1', 0, HEADER_BYTES))) throw new Refusal('image_heic');
  const refuseUnreadable = () => Promise.reject(new Refusal('image_unreadable'));
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) return refuseUnreadable();
  if (width * height > LIMITS.imagePixels) throw new Refusal('image_too_large');

  return sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(LIMITS.photoEdgePixels, LIMITS.photoEdgePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg(LARGE_JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
}

const openPixels = ({ data, info: { width, height, channels } }) =>
  sharp(data, { raw: { width, height, channels } });

const encodeJpeg = image => image.jpeg(JPEG_OPTIONS).toBuffer();

/** Enlarges a copy of at most `sourceEdge` pixels a side, so no finer detail can be recovered. */
async function renderBlurred(full, sourceEdge, outputEdge) {
  const source = await sharp(full.data)
    .resize(sourceEdge, sourceEdge, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encodeJpeg(
    openPixels(source)
      .resize(outputEdge, outputEdge, { fit: 'inside' })
      .blur(outputEdge / sourceEdge / 2),
  );
}

async function renderPreviewUri(full, sourceEdge) {
  const jpeg = await renderBlurred(full, sourceEdge, 96);
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** A square from the upper part of a portrait, where the face usually is. */
function renderThumbnail(full) {
  const { width, height } = full.info;
  const edge = Math.min(width, height);
  const offset = { left: Math.floor((width - edge) / 2), top: Math.floor((height - edge) / 3) };
  return encodeJpeg(
    sharp(full.data)
      .extract({ ...offset, width: edge, height: edge })
      .resize(Math.min(edge, THUMBNAIL_EDGE)),
  );
}

const renderCard = full =>
  sharp(full.data)
    .resize({ ...CARD_SIZE, fit: 'outside', withoutEnlargement: true })
    .jpeg(LARGE_JPEG_OPTIONS)
    .toBuffer();

/** Returns the renditions and the preview that an image needs for `purpose`. */
export async function processImage(bytes, purpose) {
  const full = await normalizeImage(bytes);
  const renditions = { full: full.data };
  const image = { contentType: 'image/jpeg', renditions };
  if (purpose === 'selfie') return image;
  if (purpose === 'chat_photo') {
    return { ...image, previewUri: await renderPreviewUri(full, BLUR_SOURCE_EDGE) };
  }

  const [card, thumbnail, blurred, previewUri] = await Promise.all([
    renderCard(full),
    renderThumbnail(full),
    renderBlurred(full, BLUR_SOURCE_EDGE, 320),
    renderPreviewUri(full, TEASER_SOURCE_EDGE),
  ]);
  return { ...image, previewUri, renditions: { ...renditions, card, thumbnail, blurred } };
}
