import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform/PlatformContext';
import { colors, radii } from '../theme';
import { Icon } from './Icon';
import { AbsoluteFill } from './layout';

const RETRY_DELAYS_MS = [1000, 4000, 15_000, 60_000];

const Frame = styled.View`
  overflow: hidden;
  background-color: ${colors.tint};
`;

function RetryingImage(props) {
  const { views } = usePlatform();
  const isOnline = useIsOnline();
  const [{ retryCount, hasFailed }, setAttempt] = useState({ retryCount: 0 });

  useEffect(() => {
    if (!hasFailed || !isOnline || retryCount >= RETRY_DELAYS_MS.length) return undefined;
    const timer = setTimeout(
      () => setAttempt({ retryCount: retryCount + 1 }),
      RETRY_DELAYS_MS[retryCount],
    );
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline, retryCount]);

  return (
    <views.CachedImage
      key={retryCount}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onError={() => setAttempt({ retryCount, hasFailed: true })}
      {...props}
    />
  );
}

/** One rendition of a profile photo. A silhouette shows until it loads, or when there is none. */
export function Photo({ photo, rendition = 'card', iconSize = 72, style, children }) {
  const uri = photo?.[`${rendition}Url`];
  return (
    <Frame style={style}>
      <AbsoluteFill>
        <Icon name="person" size={iconSize} color="softRose" />
      </AbsoluteFill>
      {photo && <RetryingImage key={uri} uri={uri} isPrivate={photo.isPrivate} />}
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
