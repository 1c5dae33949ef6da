import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { usePlatform } from '../platform/PlatformContext';
import { colors, radii } from '../theme';
import { Icon } from './Icon';
import { AbsoluteFill } from './layout';

const Frame = styled.View`
  overflow: hidden;
  background-color: ${colors.tint};
`;

/** One rendition of a profile photo. A silhouette shows until it loads, or when there is none. */
export function Photo({ photo, rendition = 'card', iconSize = 72, style, children }) {
  const { views } = usePlatform();
  return (
    <Frame style={style}>
      <AbsoluteFill>
        <Icon name="person" size={iconSize} color="softRose" />
      </AbsoluteFill>
      {photo && (
        <views.CachedImage
          uri={photo[`${rendition}Url`]}
          isPrivate={photo.isPrivate}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Frame>
  );
}

export const Avatar = ({ photo, size }) => (
  <Photo
    photo={photo}
    rendition="thumbnail"
    iconSize={size / 2}
    style={{ width: size, height: size, borderRadius: radii.pill }}
  />
);
