import { Platform } from 'react-native';
import FastImage from 'react-native-fast-image';

/**
 * Private images are served with `Cache-Control: no-store`. One loader on each system obeys it:
 * - Android: FastImage with `cache: 'web'`. React Native's Image (Fresco) always writes to disk.
 * - iOS: React Native's Image, selected by `fallback`. FastImage (SDWebImage) always writes to disk.
 */
export function CachedImage({ uri, isPrivate = false, accessibilityLabel, ...imageProps }) {
  const { web, immutable } = FastImage.cacheControl;

  return (
    <FastImage
      {...imageProps}
      source={{ uri, cache: isPrivate ? web : immutable }}
      fallback={isPrivate && Platform.OS === 'ios'}
      // A recycled list row must not show the previous member's photo while the next one loads.
      recyclingKey={uri}
      accessible={Boolean(accessibilityLabel)}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
    />
  );
}
