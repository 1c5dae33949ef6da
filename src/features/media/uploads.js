import { LIMITS, MINUTE_MS, Refusal } from '@rifqa/rules';
import PQueue from 'p-queue';
import uuid from 'react-native-uuid';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const JPEG_QUALITIES = [85, 70, 50];

/** A stored file is `{fileName, mimeType}`. It stays on disk, so an upload can be retried. */
export function createUploads({ api, platform: { files, images } }) {
  // On a slow link, parallel uploads would share the bandwidth and all time out.
  const uploadQueue = new PQueue({ concurrency: 1 });

  async function storeFile({ uri, mimeType }) {
    const fileName = `${uuid.v4()}.${mimeType.split(/[/;]/)[1]}`;
    await files.saveFile(fileName, uri);
    return { fileName, mimeType };
  }

  async function storePhoto({ uri }) {
    for (const quality of JPEG_QUALITIES) {
      const photo = await images
        .resizeImage(uri, { maxEdge: LIMITS.photoEdgePixels, quality })
        .catch(() => Promise.reject(new Refusal('image_unreadable')));
      if (photo.byteCount <= LIMITS.uploadBytes) return storeFile(photo);
    }
    throw new Refusal('image_too_large');
  }

  /** Returns the media key. `onProgress` receives a fraction from 0 to 1. */
  async function uploadFile({ fileName, mimeType }, purpose, onProgress) {
    const uri = await files.getFileUri(fileName);
    if (!uri) throw new Refusal('file_missing');
    const form = new FormData();
    form.append('purpose', purpose);
    form.append('file', await files.createUploadPart({ uri, mimeType }));
    const { key } = await api.post('/media', form, {
      headers: { 'content-type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    });
    return key;
  }

  return {
    storeFile,
    storePhoto,
    uploadFile: (...args) => uploadQueue.add(() => uploadFile(...args)),
    deleteFile: file => files.deleteFile(file.fileName),
  };
}
