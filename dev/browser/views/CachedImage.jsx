import { View } from 'react-native';

const OBJECT_FITS = { cover: 'cover', contain: 'contain', stretch: 'fill', center: 'scale-down' };

export function CachedImage({ uri, resizeMode = 'cover', style, accessibilityLabel, onError }) {
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <img
        // A recycled list row must not show its previous image while the next one loads.
        key={uri}
        src={uri}
        alt={accessibilityLabel ?? ''}
        draggable={false}
        onError={onError}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: OBJECT_FITS[resizeMode],
        }}
      />
    </View>
  );
}
