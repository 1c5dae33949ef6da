import ImageResizer from '@bam.tech/react-native-image-resizer';
import FastImage from 'react-native-fast-image';
import { launchImageLibrary } from 'react-native-image-picker';

/** @returns {import('../interfaces').Images} */
export function createImages() {
  return {
    async pickFromLibrary({ limit }) {
      const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: limit,
        // Makes iOS transcode HEIC to JPEG.
        assetRepresentationMode: 'compatible',
      });
      if (didCancel) return [];
      if (errorCode) throw new Error(`Image picker error ${errorCode}: ${errorMessage}`);
      // The document picker on older Android versions ignores selectionLimit.
      return assets.slice(0, limit).map(({ uri, type }) => ({ uri, mimeType: type }));
    },

    async resizeImage(uri, { maxEdge, quality }) {
      const rotation = 0;
      const outputPath = null;
      const keepMetadata = false;
      const resized = await ImageResizer.createResizedImage(
        uri,
        maxEdge,
        maxEdge,
        'JPEG',
        quality,
        rotation,
        outputPath,
        keepMetadata,
        { mode: 'contain', onlyScaleDown: true },
      );
      return { uri: resized.uri, mimeType: 'image/jpeg', byteCount: resized.size };
    },

    prefetchImages(urls) {
      FastImage.preload(urls.map(uri => ({ uri })));
    },

    async clearImageCache() {
      await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
    },
  };
}
