import { createHash } from 'node:crypto';
import * as avataaars from '@dicebear/avataaars';
import { createAvatar } from '@dicebear/core';
import sharp from 'sharp';

const WIDTH = 900;
const HEIGHT = 1200;
// Wider than the image, so that the face ends above the caption of a Discover card.
const FIGURE_SIZE = 1100;
const ARCH_PATH = 'M70 1200V470C70 240 300 170 450 40C600 170 830 240 830 470V1200Z';

const BACKDROPS = [
  { wall: '#c8d8cc', arch: '#e6ede4' },
  { wall: '#e6d5c0', arch: '#f6ecdf' },
  { wall: '#c8d4e0', arch: '#e4ebf1' },
  { wall: '#e8cdc8', arch: '#f7e8e4' },
  { wall: '#d5cce0', arch: '#ece7f2' },
  { wall: '#eadcb2', arch: '#f8f0d8' },
  { wall: '#bfdad9', arch: '#e2f0ee' },
];
const SKIN_COLORS = ['f0c8a4', 'e8b893', 'd9a577', 'c68c60', 'b57c52', '9c6642', '84553a'];
const HAIR_COLORS = ['1f1a17', '2c1b18', '3b2820', '4a312c'];
const HIJAB_COLORS = [
  '2f665e',
  'a85d5d',
  '6b5477',
  'c99a4b',
  '3d5573',
  '7d8b69',
  'b98a86',
  '7a3e4c',
];
const CLOTHES_COLORS = ['3c4f5c', '7a4b4b', '55684f', '2f3b52', '8c7a64', '5d5470', '4f7382'];
const CLOTHES = ['collarAndSweater', 'blazerAndSweater', 'shirtCrewNeck', 'blazerAndShirt'];
const BEARDS = ['beardLight', 'beardMedium'];
const GLASSES = ['prescription02', 'round'];
const GLASSES_PROBABILITIES = [0, 0, 0, 0, 100];
const HAIRSTYLES = {
  female: ['straight01', 'straight02', 'straightAndStrand', 'longButNotTooLong', 'bob'],
  male: [
    'shortFlat',
    'shortRound',
    'shortWaved',
    'shortCurly',
    'theCaesar',
    'theCaesarAndSidePart',
  ],
};

/** Picks one of `values` by the hash of `key`. Consecutive offsets give different values. */
function pickValue(values, key, offset = 0) {
  const hash = createHash('sha256').update(key).digest().readUInt32BE();
  return values[(hash + offset) % values.length];
}

function drawFigure({ seed, gender, hasHijab, hasBeard, variant }) {
  const hairColor = pickValue(HAIR_COLORS, `${seed}:hairColor`);
  return createAvatar(avataaars, {
    size: FIGURE_SIZE,
    eyes: ['default'],
    eyebrows: ['defaultNatural'],
    mouth: ['twinkle'],
    skinColor: [pickValue(SKIN_COLORS, `${seed}:skinColor`)],
    top: [hasHijab ? 'hijab' : pickValue(HAIRSTYLES[gender], `${seed}:hairstyle`)],
    topProbability: 100,
    hairColor: [hairColor],
    facialHair: [pickValue(BEARDS, `${seed}:beard`)],
    facialHairColor: [hairColor],
    facialHairProbability: hasBeard ? 100 : 0,
    accessories: [pickValue(GLASSES, `${seed}:glasses`)],
    accessoriesColor: ['3a302c'],
    accessoriesProbability: pickValue(GLASSES_PROBABILITIES, `${seed}:hasGlasses`),
    hatColor: [pickValue(HIJAB_COLORS, `${seed}:hijabColor`, variant)],
    clothing: [pickValue(CLOTHES, `${seed}:clothes`, variant)],
    clothesColor: [pickValue(CLOTHES_COLORS, `${seed}:clothesColor`, variant)],
  }).toString();
}

/**
 * Renders a 900 x 1200 JPEG. `seed` determines the person; `variant` changes the backdrop and the
 * clothes.
 */
export async function renderPortrait({ seed, gender, hasHijab, hasBeard, variant = 0 }) {
  const { wall, arch } = pickValue(BACKDROPS, `${seed}:backdrop`, variant);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${wall}"/>
    <path d="${ARCH_PATH}" fill="${arch}"/>
    <g transform="translate(${(WIDTH - FIGURE_SIZE) / 2} ${HEIGHT - FIGURE_SIZE})">
      ${drawFigure({ seed, gender, hasHijab, hasBeard, variant })}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
