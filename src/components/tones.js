/** The pairs of theme colours that tags and notices come in. */
export const TONES = {
  rose: { fill: 'tint', color: 'deepRose' },
  wali: { fill: 'waliTint', color: 'wali' },
  verified: { fill: 'verifiedTint', color: 'verified' },
  paid: { fill: 'paidTint', color: 'paid' },
  paidSolid: { fill: 'paid', color: 'onColor' },
  white: { fill: 'surface', color: 'deepRose' },
  neutral: { fill: 'fill', color: 'textSecondary' },
  scrim: { fill: 'scrim', color: 'onColor' },
  glass: { fill: 'glass', color: 'onColor' },
};
