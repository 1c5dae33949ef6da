// Control characters other than tab and newline, unpaired surrogates, and bidi overrides.
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff\u202a-\u202e]/gu;
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
// Arabic-Indic, Persian, Devanagari, Bengali and full-width digits.
const NON_ASCII_DIGITS = /[٠-٩۰-۹०-९০-৯０-９]/g;
const ZERO_CODE_POINTS_DESCENDING = [0xff10, 0x09e6, 0x0966, 0x06f0, 0x0660];
const RIGHT_TO_LEFT_WORDS = /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+/g;
const LEFT_TO_RIGHT_WORDS = /[a-z\u00c0-\u02af\u0370-\u058f\u0904-\u1fff\u3041-\ud7ff]+/gi;

export const normalizeText = text => text.replace(UNSAFE_CHARACTERS, '').trim();

export const normalizeLine = text => normalizeText(text).replace(/\s+/g, ' ');

export const isBlank = text => normalizeText(text).replace(INVISIBLE_CHARACTERS, '').trim() === '';

/** Counts the Unicode code points of the trimmed text. */
export const countCharacters = text => Array.from(normalizeText(text)).length;

export const toAsciiDigits = text =>
  text.replace(NON_ASCII_DIGITS, digit => {
    const codePoint = digit.codePointAt(0);
    return String(codePoint - ZERO_CODE_POINTS_DESCENDING.find(zero => zero <= codePoint));
  });

/** Right-to-left keyboards and copied text add invisible direction marks. */
export const normalizeEmail = text =>
  toAsciiDigits(text.normalize('NFKC')).replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();

export const extractDigits = text => toAsciiDigits(text).replace(/\D/g, '');

/** Follows the majority of words, because a right-to-left sentence can open with a Latin one. */
export function getTextDirection(text) {
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_WORDS)?.length ?? 0;
  const leftToRightCount = text.match(LEFT_TO_RIGHT_WORDS)?.length ?? 0;
  return rightToLeftCount > 0 && rightToLeftCount >= leftToRightCount ? 'rtl' : 'ltr';
}
