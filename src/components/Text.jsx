import { getTextDirection } from '@rifqa/rules';
import { Text as NativeText, TextInput as NativeTextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { colors, createTypography, TEXT_VARIANTS } from '../theme';
import { getLayoutDirection } from './direction';

const MAX_FONT_SCALE = 2;
// Text this large grows less, as the systems' own titles do, so that a long word still fits.
const TITLE_SIZE = TEXT_VARIANTS.heading.size;
const MAX_TITLE_SCALE = 1.3;
const RIGHT_TO_LEFT_MARK = '\u200f';

const isTitle = variant => TEXT_VARIANTS[variant].size >= TITLE_SIZE;

function useFont(variant, weight, language) {
  const theme = useTheme();
  const { fonts, lineSpacing } = language ? createTypography(language) : theme;
  const scale = isTitle(variant) ? theme.titleScale : theme.textScale;
  const fontSize = Math.round(TEXT_VARIANTS[variant].size * scale);
  const fontFamily = fonts[weight ?? TEXT_VARIANTS[variant].weight];
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * lineSpacing) };
}

/**
 * `color` names a theme colour, and `language` selects a font other than the interface's. React
 * Native mirrors `align` in a right-to-left layout.
 */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align = 'left',
  language,
  style,
  ...props
}) {
  const textStyle = {
    ...useFont(variant, weight, language),
    flexShrink: 1,
    minWidth: 0,
    color: colors[color],
    textAlign: align,
    writingDirection: getLayoutDirection(),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle(variant) ? MAX_TITLE_SCALE : MAX_FONT_SCALE}
      style={[textStyle, style]}
      {...props}
    />
  );
}

export const Heading = props => <Text role="heading" weight="bold" {...props} />;

/** Text that a member wrote, laid out in its own direction whatever the interface's is. */
export function UserText({ children, ...props }) {
  const direction = getTextDirection(children);
  return (
    <Text
      align={direction === getLayoutDirection() ? 'left' : 'right'}
      language={direction === 'rtl' ? 'ar' : undefined}
      style={{ writingDirection: direction }}
      {...props}
    >
      {/* Android has no writingDirection and follows the first strong character. */}
      {direction === 'rtl' ? RIGHT_TO_LEFT_MARK + children : children}
    </Text>
  );
}

export function TextInput({ value, style, ...props }) {
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = useFont('body');
  const direction = value ? getTextDirection(value) : getLayoutDirection();
  const inputStyle = {
    fontFamily,
    fontSize,
    minWidth: 0,
    color: colors.text,
    // Unlike a Text's, an input's alignment is not mirrored.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: direction,
  };
  return (
    <NativeTextInput
      value={value}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.softRose}
      cursorColor={colors.deepRose}
      style={[inputStyle, style]}
      {...props}
    />
  );
}
