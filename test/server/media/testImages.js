import sharp from 'sharp';

const COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** Returns a sharp image in which `getColorName(x, y)` chooses each pixel. */
function drawImage(width, height, getColorName) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index += 1) {
    pixels.set(COLORS[getColorName(index % width, Math.floor(index / width))], index * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** `colorNames` are those of the top left, top right, bottom left and bottom right. */
export const drawQuadrants = (width, height, colorNames) =>
  drawImage(
    width,
    height,
    (x, y) => colorNames[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)],
  );

/** A square with `stripeCount` alternating black and white columns. */
export const drawStripes = (stripeCount, edge = 480) =>
  drawImage(edge, edge, x => (Math.floor((x * stripeCount) / edge) % 2 ? 'white' : 'black'));

function findNearestColor([red, green, blue]) {
  const distances = Object.values(COLORS).map(color =>
    Math.hypot(color[0] - red, color[1] - green, color[2] - blue),
  );
  return Object.keys(COLORS)[distances.indexOf(Math.min(...distances))];
}

export async function readCornerColors(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  const pixelCount = info.width * info.height;
  return [0, info.width - 1, pixelCount - info.width, pixelCount - 1].map(index =>
    findNearestColor(data.subarray(index * info.channels)),
  );
}

/** The standard deviation of the first channel: about 127 for stripes and 0 for a flat image. */
export const measureContrast = async bytes => (await sharp(bytes).stats()).channels[0].stdev;

export const decodeDataUri = uri => Buffer.from(uri.split(',')[1], 'base64');
