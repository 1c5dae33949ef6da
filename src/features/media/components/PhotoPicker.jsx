import { useState } from 'react';
import { View } from 'react-native';
import { ListRow, Sheet } from '../../../components';
import { useAction, useLocale, usePlatform } from '../../../hooks';
import { CameraOverlay } from './CameraOverlay';
import { PermissionSheet } from './PermissionSheet';

/** Offers the camera and the library, then calls `onPick` with up to `limit` local files. */
export function PhotoPicker({ limit = 1, onPick, onClose }) {
  const { t } = useLocale();
  const { images, permissions } = usePlatform();
  const [cameraPermission, setCameraPermission] = useState(null);

  const finishPicking = photos => (photos.length > 0 ? onPick(photos.slice(0, limit)) : onClose());

  const openLibrary = useAction(async () => finishPicking(await images.pickFromLibrary({ limit })));
  const openCamera = useAction(async () =>
    setCameraPermission(await permissions.requestPermission('camera')),
  );

  if (cameraPermission === 'granted') {
    return (
      <CameraOverlay
        title={t('photos.take')}
        onCapture={photo => finishPicking([photo])}
        onClose={onClose}
      />
    );
  }
  if (cameraPermission) return <PermissionSheet permission="camera" onClose={onClose} />;
  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      <View>
        <ListRow icon="camera-outline" label={t('photos.take')} onPress={openCamera.run} />
        <ListRow icon="images-outline" label={t('photos.library')} onPress={openLibrary.run} />
      </View>
    </Sheet>
  );
}
