export const colors = {
  rose: '#E94057',
  // Rose has a contrast of only 3.9 on white, so text and fills under text use this one.
  deepRose: '#CC2941',
  softRose: '#F4A3AE',
  tint: '#FFF0F3',
  blush: '#FFF7F9',
  plum: '#8A2387',
  deepPlum: '#3D1458',

  surface: '#FFFFFF',
  page: '#F7F7F7',
  fill: '#F2F2F4',
  hairline: '#F0F0F0',
  border: '#E8E6EA',
  inactive: '#8E909C',
  track: '#D3D3DA',

  text: '#1F1F1F',
  textSecondary: '#5B5B5B',
  textMuted: '#6B6B76',
  onColor: '#FFFFFF',

  wali: '#7A1F78',
  waliTint: '#F6EDF7',
  verified: '#1B7649',
  verifiedTint: '#E4F5EB',
  verifiedOnPhoto: '#7BE3A4',
  paid: '#B45309',
  paidTint: '#FFF8F0',
  paidBorder: '#FBDF9B',
  danger: '#D12020',

  lantern: '#FFD98A',
  lanternGlass: '#FFF6E0',
  flame: '#F6B756',

  transparent: 'rgba(0, 0, 0, 0)',
  roseWash: 'rgba(233, 64, 87, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.48)',
  scrim: 'rgba(20, 16, 20, 0.66)',
  shade: 'rgba(0, 0, 0, 0.24)',
  glass: 'rgba(255, 255, 255, 0.2)',
  black: '#0E0B0F',
};

const HORIZONTAL = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };
const DIAGONAL = { start: { x: 0.2, y: 0 }, end: { x: 0.8, y: 1 } };

export const gradients = {
  brand: { ...DIAGONAL, colors: [colors.rose, colors.plum] },
  action: { ...HORIZONTAL, colors: [colors.rose, colors.plum] },
  banner: { ...HORIZONTAL, colors: [colors.deepRose, colors.plum] },
  plum: { ...DIAGONAL, colors: [colors.plum, colors.deepPlum] },
  photoFade: {
    colors: [colors.transparent, 'rgba(14, 11, 15, 0.68)', 'rgba(14, 11, 15, 0.92)'],
    locations: [0, 0.36, 1],
  },
};

export const shadows = {
  card: { boxShadow: '0 2px 12px rgba(31, 31, 31, 0.06)' },
  raised: { boxShadow: '0 4px 16px rgba(31, 31, 31, 0.16)' },
  rose: { boxShadow: '0 6px 16px rgba(233, 64, 87, 0.28)' },
};
