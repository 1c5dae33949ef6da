import ImageResizer from '@bam.tech/react-native-image-resizer';
import { NativeModules } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createImages } from '../../../src/platform/phone/images';

const ASSETS = [
  { uri: 'file:///caches/1.jpg', type: 'image/jpeg' },
  { uri: 'file:///caches/2.png', type: 'image/png' },
];
const images = createImages();

test('returns the picked files', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: ASSETS });
  expect(await images.pickFromLibrary({ limit: 6 })).toEqual([
    { uri: 'file:///caches/1.jpg', mimeType: 'image/jpeg' },
    { uri: 'file:///caches/2.png', mimeType: 'image/png' },
  ]);
});

test('enforces the limit when the picker ignores it', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: ASSETS });
  expect(await images.pickFromLibrary({ limit: 1 })).toHaveLength(1);
});

test('returns no files when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
  expect(await images.pickFromLibrary({ limit: 1 })).toEqual([]);
});

test('rejects when the picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });
  await expect(images.pickFromLibrary({ limit: 1 })).rejects.toThrow('Unsupported file type');
});

test('resizes to a JPEG without metadata or upscaling', async () => {
  await images.resizeImage('file:///caches/1.heic', { maxEdge: 1600, quality: 85 });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///caches/1.heic',
    1600,
    1600,
    'JPEG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('returns the resized file with its size', async () => {
  expect(await images.resizeImage('file:///caches/1.heic', { maxEdge: 1600, quality: 85 })).toEqual(
    {
      uri: 'file:///caches/resized.JPEG',
      mimeType: 'image/jpeg',
      byteCount: 250_000,
    },
  );
});

test('prefetches each URL', () => {
  images.prefetchImages(['https://rifqa.test/photo']);
  expect(NativeModules.FastImageView.preload).toHaveBeenCalledWith([
    { uri: 'https://rifqa.test/photo' },
  ]);
});

test('clears the memory and disk caches', async () => {
  await images.clearImageCache();
  expect(NativeModules.FastImageView.clearMemoryCache).toHaveBeenCalled();
  expect(NativeModules.FastImageView.clearDiskCache).toHaveBeenCalled();
});
