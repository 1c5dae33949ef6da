/** Font files are named after their PostScript names, which both systems then resolve. */
const defineTypeface = (family, lineSpacing, boldName = 'Bold') => ({
  fonts: {
    regular: `${family}-Regular`,
    semibold: `${family}-SemiBold`,
    bold: `${family}-${boldName}`,
  },
  lineSpacing,
  // Letter spacing would break the joined letters of the other scripts.
  hasCapitals: ['NunitoSans', 'Montserrat'].includes(family),
});

const DEFAULT_TYPEFACE = defineTypeface('NunitoSans', 1.37, 'ExtraBold');
const ARABIC_TYPEFACE = defineTypeface('Vazirmatn', 1.6);

const TYPEFACES_BY_LANGUAGE = {
  ar: ARABIC_TYPEFACE,
  fa: ARABIC_TYPEFACE,
  ps: ARABIC_TYPEFACE,
  ur: ARABIC_TYPEFACE,
  bn: defineTypeface('NotoSansBengali', 1.55),
  hi: defineTypeface('NotoSansDevanagari', 1.55),
  // Nunito Sans lacks the letter ƙ.
  ha: defineTypeface('Montserrat', 1.37),
};

export const TEXT_VARIANTS = {
  logo: { size: 52, weight: 'bold' },
  display: { size: 32, weight: 'bold' },
  title: { size: 28, weight: 'bold' },
  heading: { size: 24, weight: 'bold' },
  subheading: { size: 19, weight: 'bold' },
  label: { size: 17, weight: 'bold' },
  body: { size: 16, weight: 'regular' },
  small: { size: 14, weight: 'regular' },
  caption: { size: 12, weight: 'regular' },
};

const NARROW_SCREEN_WIDTH = 360;

/** The styled-components theme: the tokens that depend on the language, screen or reader. */
export const createTypography = (language, screenWidth) => ({
  ...(TYPEFACES_BY_LANGUAGE[language] ?? DEFAULT_TYPEFACE),
  textScale: 1,
  titleScale: screenWidth < NARROW_SCREEN_WIDTH ? 0.86 : 1,
});
