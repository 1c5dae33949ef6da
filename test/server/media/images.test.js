import { LIMITS } from '@rifqa/rules';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { uploadImage } from '../../support/memberActions.js';
import { createAccount, createImage } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { drawQuadrants, readCornerColors } from './testImages.js';

const UPRIGHT = ['red', 'green', 'blue', 'white'];
const server = setUpServer();
let account;

beforeAll(async () => {
  account = await createAccount(server);
});

/** Uploads an image and returns the bytes of every stored rendition, by name. */
async function storeImage(bytes, purpose = 'profile_photo') {
  const key = await account.upload(purpose, bytes);
  const rows = await server.services.db.queryRows(
    sql`select * from media_renditions where key = ${key}`,
  );
  return Object.fromEntries(rows.map(row => [row.rendition, row.bytes]));
}

test.each([
  [1, 60, 80, ['red', 'green', 'blue', 'white']],
  [2, 60, 80, ['green', 'red', 'white', 'blue']],
  [3, 60, 80, ['white', 'blue', 'green', 'red']],
  [4, 60, 80, ['blue', 'white', 'red', 'green']],
  [5, 80, 60, ['red', 'blue', 'green', 'white']],
  [6, 80, 60, ['green', 'white', 'red', 'blue']],
  [7, 80, 60, ['white', 'green', 'blue', 'red']],
  [8, 80, 60, ['blue', 'red', 'white', 'green']],
])(
  'EXIF orientation %i is upright in every rendition',
  async (orientation, width, height, colorNames) => {
    const image = drawQuadrants(width, height, colorNames).withMetadata({ orientation });
    const { full, card, thumbnail, blurred } = await storeImage(await image.jpeg().toBuffer());
    expect(await sharp(full).metadata()).toMatchObject({ width: 60, height: 80 });
    for (const bytes of [full, card, thumbnail, blurred]) {
      expect(await readCornerColors(bytes)).toEqual(UPRIGHT);
    }
  },
);

test.each(['profile_photo', 'chat_photo', 'selfie'])('a %s loses its GPS tags', async purpose => {
  const bytes = await drawQuadrants(60, 80, UPRIGHT)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 47/1 47/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(bytes).metadata()).toHaveProperty('exif');
  for (const rendition of Object.values(await storeImage(bytes, purpose))) {
    expect(await sharp(rendition).metadata()).not.toHaveProperty('exif');
  }
});

test('transparent pixels become white', async () => {
  const image = sharp({ create: { width: 40, height: 40, channels: 4, background: '#00000000' } });
  const { full } = await storeImage(await image.png().toBuffer());
  expect(await readCornerColors(full)).toEqual(['white', 'white', 'white', 'white']);
});

test.each([
  ['progressive JPEG', image => image.jpeg({ progressive: true })],
  ['CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ['Display P3 JPEG', image => image.withIccProfile('p3').jpeg()],
  ['16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['WebP', image => image.webp()],
])('a %s keeps its colors', async (_, encode) => {
  const { full } = await storeImage(await encode(drawQuadrants(60, 80, UPRIGHT)).toBuffer());
  expect(await readCornerColors(full)).toEqual(UPRIGHT);
});

test.each([
  [
    { width: 3200, height: 800 },
    { width: 1600, height: 400 },
  ],
  [
    { width: 256, height: 160 },
    { width: 256, height: 160 },
  ],
  [
    { width: 1, height: 4000 },
    { width: 1, height: 1600 },
  ],
])('an image of %o is stored at %o', async (size, expectedSize) => {
  const { full } = await storeImage(await createImage(size));
  expect(await sharp(full).metadata()).toMatchObject(expectedSize);
});

describe('refusals', () => {
  test('more than 2 MB', async () => {
    await expectRefusal(storeImage(Buffer.alloc(LIMITS.uploadBytes + 1)), 'too_large', {
      status: 413,
    });
  });

  test('more than 13 million pixels in a small file', async () => {
    await expectRefusal(
      storeImage(await createImage({ width: 4000, height: 3251 })),
      'image_too_large',
    );
  });

  test('a truncated JPEG', async () => {
    const bytes = await drawQuadrants(400, 400, UPRIGHT).jpeg().toBuffer();
    await expectRefusal(storeImage(bytes.subarray(0, bytes.length / 2)), 'image_unreadable');
  });

  test.each([
    ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'image_heic'],
    ['HEIC under the generic brand', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image_heic'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'image_unreadable'],
    ['text', 'not an image', 'image_unreadable'],
    ['an empty file', '', 'required'],
  ])('%s', async (_, content, code) => {
    await expectRefusal(storeImage(Buffer.from(content)), code);
  });

  test('an unknown purpose', async () => {
    await expectRefusal(uploadImage(account, 'evidence'), 'invalid', { field: 'purpose' });
  });

  test('a body that is not multipart', async () => {
    await expectRefusal(account.post('/media', { purpose: 'selfie' }), 'invalid');
  });
});
