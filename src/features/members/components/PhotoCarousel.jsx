import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import styled from 'styled-components/native';
import { Center, getActivatableProps, Photo, PhotoViewer, Row, Tag } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii } from '../../../theme';

const Captions = styled(Center)`
  position: absolute;
  right: 0;
  bottom: ${radii.panel + 12}px;
  left: 0;
  pointer-events: none;
`;

const Dots = styled(Row)`
  gap: 6px;
  padding: 6px 8px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.shade};
`;

const Dot = styled.View`
  width: ${({ $isActive }) => ($isActive ? 18 : 6)}px;
  height: 6px;
  border-radius: 3px;
  background-color: ${colors.surface};
`;

// A vertical drag is left to the scroll view.
const requireHorizontalDrag = gesture => gesture.activeOffsetX([-10, 10]);

export function PhotoCarousel({ photos, size }) {
  const { t } = useLocale();
  const [activeIndex, setActiveIndex] = useState(0);
  const [isViewing, setIsViewing] = useState(false);
  const openViewer = () => setIsViewing(true);
  // Unlike a press, this gesture fails once the finger moves, so a swipe opens nothing.
  const tap = useTapGesture({ runOnJS: true, maxDistance: 8, onActivate: openViewer });

  if (photos.length === 0) return <Photo style={size} />;
  return (
    <View>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          collapsable={false}
          {...getActivatableProps({ label: t('photos.view'), onActivate: openViewer })}
        >
          <Carousel
            data={photos}
            loop={false}
            overscrollEnabled={false}
            // The default mode undoes a drag of any length if the finger stops before it lifts.
            snapMode="nearest"
            snapMomentum={0.12}
            style={size}
            renderItem={({ item }) => <Photo photo={item} style={size} />}
            onConfigurePanGesture={requireHorizontalDrag}
            onSnapToItem={setActiveIndex}
          />
        </View>
      </GestureDetector>
      <Captions>
        {photos[0].isBlurred && (
          <Tag isLarge tone="scrim" icon="eye-off-outline" label={t('member.photosPrivate')} />
        )}
        {photos.length > 1 && (
          <Dots
            accessible
            role="img"
            aria-label={t('photos.position', { number: activeIndex + 1, total: photos.length })}
          >
            {photos.map((photo, index) => (
              <Dot key={photo.cardUrl} $isActive={index === activeIndex} />
            ))}
          </Dots>
        )}
      </Captions>
      {isViewing && (
        <PhotoViewer
          photos={photos}
          initialIndex={activeIndex}
          onClose={() => setIsViewing(false)}
        />
      )}
    </View>
  );
}
