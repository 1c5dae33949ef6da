import { useEffect, useRef } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { useLocale } from '../../i18n/useLocale';
import { colors, spacing, SPRING } from '../../theme';
import { Flex, Row } from '../layout';
import { Footer } from '../Screen';
import { Heading } from '../Text';
import { Overlay } from './Overlay';
import { SheetEdge } from './SheetEdge';

const DISMISS_DISTANCE = 100;
const SHEET_SPRING = { ...SPRING, overshootClamping: true };
const CONTENT_STYLE = {
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.sm,
};

const Body = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  margin-top: -1px;
  background-color: ${colors.surface};
`;

const TitleRow = styled(Row)`
  padding: 0 ${spacing.lg}px ${spacing.sm}px;
`;

function SheetPanel({ isTall, onClose, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  useEffect(() => {
    offset.set(withSpring(0, SHEET_SPRING));
  }, [offset]);

  const dragGesture = usePanGesture({
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (offset.get() > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withSpring(0, SHEET_SPRING));
    },
  });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          style={styles.backdrop}
          onPress={() => onClose()}
        />
      </Animated.View>
      <Animated.View
        style={[
          { flexGrow: isTall ? 1 : 0, flexShrink: 1, marginTop: insets.top + spacing.xs },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetEdge />
          </View>
        </GestureDetector>
        <Body>{children}</Body>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function SheetContent({ children }) {
  const scrollRef = useRef(null);

  // The keyboard shortens the sheet, which can push the focused field out of view.
  function revealFocusedInput({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (left, top, width, height) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top + height + spacing.lg - layout.height) }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      onLayout={revealFocusedInput}
    >
      {children}
    </ScrollView>
  );
}

/** Mount it to open it. `label` names a sheet whose content shows its own title. */
export function Sheet({ title, label = title, action, header, footer, isTall, onClose, children }) {
  return (
    <Overlay label={label} onClose={onClose}>
      <SheetPanel isTall={isTall} onClose={onClose}>
        {title && (
          <TitleRow>
            <Flex>
              <Heading variant="heading">{title}</Heading>
            </Flex>
            {action}
          </TitleRow>
        )}
        {header && <View style={CONTENT_STYLE}>{header}</View>}
        <SheetContent>{children}</SheetContent>
        <Footer>{footer}</Footer>
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
