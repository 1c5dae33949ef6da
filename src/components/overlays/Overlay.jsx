import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext, useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { useBackButton } from '../../hooks/useBackButton';
import { Flex } from '../layout';

const OverlayStackContext = createContext(null);

const getCoveredProps = isCovered => ({ 'aria-hidden': isCovered, inert: isCovered });

/** Overlays render here, above the tab bar. Whatever they cover leaves the focus order. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <OverlayStackContext value={{ topId: overlayIds.at(-1), setOverlayIds }}>
      <PortalProvider>
        <Flex collapsable={false} {...getCoveredProps(overlayIds.length > 0)}>
          {children}
        </Flex>
      </PortalProvider>
    </OverlayStackContext>
  );
}

/**
 * A modal layer. It is not a native Modal, because iOS cannot present a picker or a second Modal
 * while one is closing. It hides, keeping its state, while another screen covers its own.
 */
export function Overlay({ label, onClose, children }) {
  const id = useId();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const theme = useTheme();
  const { topId, setOverlayIds } = useContext(OverlayStackContext);

  useBackButton(onClose, topId === id);
  useEffect(() => {
    if (!isFocused) return undefined;
    Keyboard.dismiss();
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, isFocused, setOverlayIds]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <View
          role="dialog"
          aria-modal={topId === id}
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            StyleSheet.absoluteFill,
            { overflow: 'hidden', display: isFocused ? 'flex' : 'none' },
          ]}
          {...getCoveredProps(topId !== id)}
        >
          <ThemeProvider theme={theme}>{children}</ThemeProvider>
        </View>
      </NavigationContext>
    </Portal>
  );
}
