import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { Footer, Screen, ScreenHeader } from './Screen';

/**
 * A scrolling page that keeps its focused field and its `footer` above the keyboard. With a `title`
 * it is a grey page of cards; without one, a white form. `scrollKey` resets the scroll position.
 */
export function ScrollScreen({ title, header, footer, scrollKey, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const background = title ? 'page' : 'surface';
  const inset = title ? spacing.md : spacing.lg;
  const contentStyle = {
    flexGrow: 1,
    gap: 20,
    padding: inset,
    paddingTop: spacing.md,
    paddingBottom: inset + (footer ? 0 : insets.bottom),
  };

  return (
    <Screen background={background}>
      {header ?? <ScreenHeader title={title} />}
      <KeyboardAwareScrollView
        key={scrollKey}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer
            style={{ paddingLeft: inset, paddingRight: inset, backgroundColor: colors[background] }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
