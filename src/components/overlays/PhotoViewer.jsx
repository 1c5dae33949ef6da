import { useRef, useState } from 'react';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import styled from 'styled-components/native';
import { useLocale } from '../../i18n/useLocale';
import { usePlatform } from '../../platform/PlatformContext';
import { IconButton } from '../IconButton';
import { Flex, Row } from '../layout';
import { FullScreenOverlay } from './FullScreenOverlay';

const MAX_SCALE = 4;
const BUTTON_SCALE = 2.5;

const Controls = styled(Row)`
  justify-content: space-evenly;
`;

const ControlButton = props => <IconButton variant="plain" color="onColor" size={56} {...props} />;

/** Shows `{fullUrl, isPrivate}` photos. Pinch, double tap or the button zooms. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }) {
  const { t } = useLocale();
  const { views } = usePlatform();
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState(null);
  const zoomRef = useRef(null);
  const photo = photos[index] ?? photos[0];
  const hasSeveral = photos.length > 1;
  const title = hasSeveral
    ? t('photos.position', { number: index + 1, total: photos.length })
    : t('photos.photo');

  const stepIndex = step => setIndex((index + step + photos.length) % photos.length);
  const toggleZoom = () =>
    zoomRef.current.zoom(zoomRef.current.getState().scale > 1 ? 1 : BUTTON_SCALE);
  const controls = (
    <Controls>
      {hasSeveral && (
        <ControlButton
          icon="chevron-back"
          label={t('photos.previous')}
          onPress={() => stepIndex(-1)}
        />
      )}
      <ControlButton icon="expand-outline" label={t('photos.zoom')} onPress={toggleZoom} />
      {hasSeveral && (
        <ControlButton
          icon="chevron-forward"
          label={t('photos.next')}
          onPress={() => stepIndex(1)}
        />
      )}
    </Controls>
  );

  return (
    <FullScreenOverlay title={title} footer={controls} onClose={onClose}>
      <Flex
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && (
          <ResumableZoom key={index} ref={zoomRef} maxScale={MAX_SCALE}>
            <views.CachedImage
              uri={photo.fullUrl}
              isPrivate={photo.isPrivate}
              accessibilityLabel={title}
              resizeMode="contain"
              style={size}
            />
          </ResumableZoom>
        )}
      </Flex>
    </FullScreenOverlay>
  );
}
