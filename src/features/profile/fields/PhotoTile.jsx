import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import {
  AbsoluteFill,
  Center,
  getActivatableProps,
  Icon,
  Photo,
  showBanner,
  Tag,
  Text,
  Touchable,
  Wrap,
} from '../../../components';
import { useApiQuery, useLocale, useServices } from '../../../hooks';
import { colors, radii, TOUCH_TARGET } from '../../../theme';
import { useFileUri } from '../../media';

export const TILE_SHAPE = { aspectRatio: 3 / 4, borderRadius: radii.button };

const Caption = styled(Wrap)`
  margin: auto 6px 6px;
`;

const UploadOverlay = styled(AbsoluteFill)`
  gap: 4px;
  border-radius: ${radii.button}px;
  background-color: ${colors.scrim};
`;

const RemoveButton = styled(Center)`
  position: absolute;
  align-self: flex-end;
  width: ${TOUCH_TARGET}px;
  height: ${TOUCH_TARGET}px;
`;

const RemoveIconFrame = styled(Center)`
  width: 26px;
  height: 26px;
  border-radius: 13px;
  background-color: ${colors.surface};
`;

/** Uploads `file` for as long as it is mounted, and offers Retry after a failure. */
function Upload({ file, onUploaded }) {
  const { t, formatError } = useLocale();
  const { uploads } = useServices();
  const [progress, setProgress] = useState(0);
  const { mutate: startUpload, isError } = useMutation({
    mutationFn: () => uploads.uploadFile(file, 'profile_photo', setProgress),
    onSuccess: key => onUploaded(key),
    onError: error => showBanner({ icon: 'alert-circle-outline', title: formatError(error) }),
  });
  useEffect(() => startUpload(), [startUpload]);

  return isError ? (
    <UploadOverlay as={Touchable} onPress={startUpload}>
      <Icon name="refresh" size={26} color="onColor" />
      <Text variant="small" weight="bold" color="onColor" align="center">
        {t('common.retry')}
      </Text>
    </UploadOverlay>
  ) : (
    <UploadOverlay>
      <ActivityIndicator aria-hidden color={colors.onColor} />
      <Text variant="caption" color="onColor" align="center">
        {t('common.uploading', { percent: Math.round(progress * 100) })}
      </Text>
    </UploadOverlay>
  );
}

/** Falls back to the uploaded copy, because session expiry deletes files but keeps the draft. */
function useUnsavedPhotoUri({ file, key }) {
  const fileUri = useFileUri(file);
  const { data } = useApiQuery(`/media/${key}`, {
    params: { rendition: 'card' },
    enabled: fileUri === null && Boolean(key),
    gcTime: 0,
  });
  return fileUri ?? data?.url;
}

export function PhotoTile({ photo, label, isMain, onPress, onRemove, onUploaded }) {
  const { t } = useLocale();
  const uri = useUnsavedPhotoUri(photo);
  return (
    <View>
      <Sortable.Touchable {...getActivatableProps({ label, onActivate: onPress })} onTap={onPress}>
        <Photo photo={photo.file ? null : photo} iconSize={36} style={TILE_SHAPE}>
          {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
          <Caption>{isMain && <Tag tone="scrim" label={t('photos.main')} />}</Caption>
        </Photo>
      </Sortable.Touchable>
      {!photo.key && <Upload file={photo.file} onUploaded={onUploaded} />}
      {onRemove && (
        <RemoveButton
          as={Touchable}
          aria-label={`${t('photos.remove')}: ${label}`}
          onPress={onRemove}
        >
          <RemoveIconFrame>
            <Icon name="close" size={17} color="text" />
          </RemoveIconFrame>
        </RemoveButton>
      )}
    </View>
  );
}
