import { LIMITS } from '@rifqa/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { I18nManager, View } from 'react-native';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import { Column, FieldError, Icon, ListRow, Sheet, Touchable } from '../../../components';
import { useAction, useLocale, useServices } from '../../../hooks';
import { colors } from '../../../theme';
import { PhotoPicker } from '../../media';
import { getPhotoId } from './photoList';
import { PhotoTile, TILE_SHAPE } from './PhotoTile';

const COLUMN_COUNT = 3;

const EmptySlot = styled(Touchable)`
  align-items: center;
  justify-content: center;
  border: 1px dashed ${colors.softRose};
  background-color: ${colors.blush};
`;

/** The grid library lays out left to right only, so each row is reversed on the way in and out. */
const mirrorRows = slots =>
  I18nManager.isRTL
    ? slots.map((_, index) => slots[index + COLUMN_COUNT - 1 - 2 * (index % COLUMN_COUNT)])
    : slots;

/** Edits `photos` in `form`. With `keepsLastPhoto`, the only photo cannot be removed. */
export function PhotosField({ form, keepsLastPhoto }) {
  const { t } = useLocale();
  const { uploads } = useServices();
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const [isPicking, setIsPicking] = useState(false);
  const [menuIndex, setMenuIndex] = useState(null);
  const photos = field.value;
  const getLabel = index => t('photos.position', { number: index + 1, total: photos.length });

  // Uploads finish at any time, so each change starts from the form's current value.
  const updatePhotos = change => field.onChange(change(form.getValues('photos')));

  const addPhoto = useAction(async pickedPhoto => {
    const file = await uploads.storePhoto(pickedPhoto);
    updatePhotos(current => [...current, { file }].slice(0, LIMITS.photosPerProfile));
  });

  async function addPhotos(pickedPhotos) {
    setIsPicking(false);
    for (const pickedPhoto of pickedPhotos) await addPhoto.run(pickedPhoto);
  }

  function removePhoto(photo) {
    updatePhotos(current => current.filter(other => getPhotoId(other) !== getPhotoId(photo)));
    if (photo.file) uploads.deleteFile(photo.file);
  }

  function movePhoto(toIndex) {
    updatePhotos(current => {
      const others = current.filter((_, index) => index !== menuIndex);
      return [...others.slice(0, toIndex), current[menuIndex], ...others.slice(toIndex)];
    });
    setMenuIndex(null);
  }

  const renderSlot = ({ item: { id, index, photo } }) =>
    photo ? (
      <Sortable.Handle>
        <PhotoTile
          photo={photo}
          label={getLabel(index)}
          isMain={index === 0}
          onPress={() => photos.length > 1 && setMenuIndex(index)}
          onRemove={keepsLastPhoto && photos.length === 1 ? null : () => removePhoto(photo)}
          onUploaded={key =>
            updatePhotos(current =>
              current.map(other => (getPhotoId(other) === id ? { ...other, key } : other)),
            )
          }
        />
      </Sortable.Handle>
    ) : (
      <Sortable.Handle mode="non-draggable">
        <EmptySlot
          style={TILE_SHAPE}
          aria-label={t('photos.add')}
          onPress={() => setIsPicking(true)}
        >
          <Icon name="add" size={28} />
        </EmptySlot>
      </Sortable.Handle>
    );

  const slots = Array.from({ length: LIMITS.photosPerProfile }, (_, index) => ({
    id: photos[index] ? getPhotoId(photos[index]) : `empty ${index}`,
    index,
    photo: photos[index],
  }));

  return (
    <Column>
      <View style={{ direction: 'ltr' }}>
        <Sortable.Grid
          customHandle
          columns={COLUMN_COUNT}
          rowGap={10}
          columnGap={10}
          data={mirrorRows(slots)}
          renderItem={renderSlot}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ data }) =>
            updatePhotos(current => mirrorRows(data).flatMap(slot => current[slot.index] ?? []))
          }
        />
      </View>
      <FieldError error={fieldState.error?.root ?? fieldState.error} />
      {isPicking && (
        <PhotoPicker
          limit={LIMITS.photosPerProfile - photos.length}
          onPick={addPhotos}
          onClose={() => setIsPicking(false)}
        />
      )}
      {menuIndex !== null && (
        <Sheet title={getLabel(menuIndex)} onClose={() => setMenuIndex(null)}>
          <View>
            {menuIndex > 0 && (
              <ListRow
                icon="star-outline"
                label={t('photos.makeMain')}
                onPress={() => movePhoto(0)}
              />
            )}
            {menuIndex < photos.length - 1 && (
              <ListRow
                icon="arrow-forward"
                label={t('photos.moveLater')}
                onPress={() => movePhoto(menuIndex + 1)}
              />
            )}
          </View>
        </Sheet>
      )}
    </Column>
  );
}
