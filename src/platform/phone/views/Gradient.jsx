import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

/**
 * The gradient is a background layer and never a parent. On iOS the interop layer shrinks a legacy
 * view by its padding, which would leave that area unpainted and indent the children twice.
 */
export const Gradient = ({ colors, locations, start, end, style, children, ...viewProps }) => (
  <View {...viewProps} style={[styles.container, style]}>
    <LinearGradient
      colors={colors}
      locations={locations}
      start={start}
      end={end}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
