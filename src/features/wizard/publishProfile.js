import { newProfileSchema, parseInput } from '@rifqa/rules';
import { getPhotoKeys } from '../profile';
import { hasWali } from './answers';

/** Publishes the wizard's answers and returns the profile's id. */
export async function publishProfile({ api, uploads }, { photos, wali, ...answers }) {
  const postProfile = photoKeys =>
    api.post(
      '/profiles',
      parseInput(newProfileSchema, { ...answers, photoKeys, wali: hasWali(wali) ? wali : null }),
    );

  const { id } = await postProfile(getPhotoKeys(photos)).catch(async error => {
    if (error.code !== 'media_unavailable') throw error;
    // The server swept the uploads of a draft that was left for days.
    return postProfile(
      await Promise.all(photos.map(({ file }) => uploads.uploadFile(file, 'profile_photo'))),
    );
  });
  await Promise.all(photos.map(({ file }) => uploads.deleteFile(file)));
  return id;
}
