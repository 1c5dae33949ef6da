import { useImperativeHandle, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

export function Viewfinder({ ref, facing, style, onReady, onError }) {
  const isActive = useSyncExternalStore(subscribeToAppState, isInForeground);
  const photoOutput = usePhotoOutput({
    // The smallest 4:3 resolution that exceeds the upload size.
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return { uri: `file://${filePath}`, mimeType: 'image/jpeg' };
    },
  }));

  return (
    <Camera
      device={facing}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      // Android's default SurfaceView ignores the parent's rounded corners.
      implementationMode="compatible"
      style={style}
      onStarted={onReady}
      onError={onError}
    />
  );
}
