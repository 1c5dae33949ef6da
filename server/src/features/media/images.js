import { LIMITS, Refusal } from '@rifqa/rules';
import sharp from 'sharp';

const CARD_SIZE = { width: 900, height: 1200 };
const THUMBNAIL_EDGE = 240;
const BLUR_SOURCE_EDGE = 16;
const TEASER_SOURCE_EDGE = 4;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
// The first box of a HEIC file lists its brands, four characters each. sharp cannot decode one.
const HEIC_HEADER = /^.{4}ftyp(.{4})*hei[cx]/s;
const HEADER_BYTES = 64;

// Every upload is different, so the operation cache would only hold memory.
sharp.cache(false);

/** Returns upright pixels with no metadata. Only decoding shows that a file is a valid image. */
async function decodeImage(bytes) {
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
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
}

const openPixels = ({ data, info: { width, height, channels } }) =>
  sharp(data, { raw: { width, height, channels } });

const encodeJpeg = image => image.jpeg({ quality: 80 }).toBuffer();

/** Enlarges a copy of at most `sourceEdge` pixels a side, so no finer detail can be recovered. */
async function renderBlurred(pixels, sourceEdge, outputEdge) {
  const source = await openPixels(pixels)
    .resize(sourceEdge, sourceEdge, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encodeJpeg(
    openPixels(source)
      .resize(outputEdge, outputEdge, { fit: 'inside' })
      .blur(outputEdge / sourceEdge / 2),
  );
}

async function renderPreviewUri(pixels, sourceEdge) {
  const jpeg = await renderBlurred(pixels, sourceEdge, 96);
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** A square from the upper part of a portrait, where the face usually is. */
function renderThumbnail(pixels) {
  const { width, height } = pixels.info;
  const edge = Math.min(width, height);
  const offset = { left: Math.floor((width - edge) / 2), top: Math.floor((height - edge) / 3) };
  return encodeJpeg(
    openPixels(pixels)
      .extract({ ...offset, width: edge, height: edge })
      .resize(Math.min(edge, THUMBNAIL_EDGE)),
  );
}

const renderCard = pixels =>
  encodeJpeg(openPixels(pixels).resize({ ...CARD_SIZE, fit: 'outside', withoutEnlargement: true }));

/** Returns the renditions and the preview that an image needs for `purpose`. */
export async function processImage(bytes, purpose) {
  const pixels = await decodeImage(bytes);
  const renditions = { full: await encodeJpeg(openPixels(pixels)) };
  const image = { contentType: 'image/jpeg', renditions };
  if (purpose === 'selfie') return image;
  if (purpose === 'chat_photo') {
    return { ...image, previewUri: await renderPreviewUri(pixels, BLUR_SOURCE_EDGE) };
  }

  const [card, thumbnail, blurred, previewUri] = await Promise.all([
    renderCard(pixels),
    renderThumbnail(pixels),
    renderBlurred(pixels, BLUR_SOURCE_EDGE, 320),
    renderPreviewUri(pixels, TEASER_SOURCE_EDGE),
  ]);
  return { ...image, previewUri, renditions: { ...renditions, card, thumbnail, blurred } };
}
