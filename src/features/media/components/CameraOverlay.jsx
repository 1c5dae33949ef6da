import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import {
  AbsoluteFill,
  FullScreenOverlay,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { useAction, useLocale, usePlatform } from '../../../hooks';
import { colors, radii } from '../../../theme';

const SIDE_BUTTON_SIZE = 56;

const Controls = styled(Row)`
  justify-content: space-evenly;
`;

const ShutterButton = styled(Touchable)`
  width: 76px;
  height: 76px;
  border-width: 6px;
  border-color: ${({ disabled }) => (disabled ? colors.inactive : colors.rose)};
  border-radius: ${radii.pill}px;
  background-color: ${colors.surface};
`;

/** `children` are drawn over the viewfinder. With `isSelfie`, only the front camera is offered. */
export function CameraOverlay({ title, isSelfie, onCapture, onClose, children }) {
  const { t } = useLocale();
  const { views } = usePlatform();
  const viewfinderRef = useRef(null);
  const [facing, setFacing] = useState(isSelfie ? 'front' : 'back');
  const [status, setStatus] = useState('starting');
  const capture = useAction(async () => onCapture(await viewfinderRef.current.capturePhoto()));

  const controls = (
    <Controls>
      {!isSelfie && <View style={{ width: SIDE_BUTTON_SIZE }} />}
      <ShutterButton
        aria-label={t('camera.capture')}
        disabled={status !== 'ready' || capture.isPending}
        onPress={capture.run}
      />
      {!isSelfie && (
        <IconButton
          variant="plain"
          color="onColor"
          size={SIDE_BUTTON_SIZE}
          icon="camera-reverse-outline"
          label={t('camera.switch')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      )}
    </Controls>
  );

  return (
    <FullScreenOverlay title={title} footer={controls} onClose={onClose}>
      <views.Viewfinder
        ref={viewfinderRef}
        facing={facing}
        style={StyleSheet.absoluteFill}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      {children}
      {status === 'failed' && (
        <AbsoluteFill>
          <Text role="alert" color="onColor" align="center">
            {t('camera.unavailable')}
          </Text>
        </AbsoluteFill>
      )}
    </FullScreenOverlay>
  );
}
