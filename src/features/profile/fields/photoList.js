import { array, object } from 'yup';

// In a form, a photo is `{file, key}` once it is uploaded, `{file}` before, or a saved photo.

export const getPhotoId = photo => photo.file?.fileName ?? photo.key;

export const getPhotoKeys = photos => photos.map(photo => photo.key);

export const photoListSchema = object({
  photos: array()
    .min(1, 'photo_required')
    .test('uploaded', 'uploads_pending', photos => getPhotoKeys(photos).every(Boolean)),
});
