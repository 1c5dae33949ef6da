import * as FileSystem from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

const MEDIA_DIRECTORY = `${FileSystem.DocumentDirectoryPath}/media`;
// The camera, picker, resizer and recorder write here. On Android both are the same directory.
const CAPTURE_DIRECTORIES = [FileSystem.CachesDirectoryPath, FileSystem.TemporaryDirectoryPath];
const CAPTURE_FILE_PATTERN = /\.(avif|gif|heic|heif|jpe?g|m4a|png|webp)$/i;

const getPath = fileName => `${MEDIA_DIRECTORY}/${fileName}`;
const getUri = fileName => `file://${getPath(fileName)}`;

async function deletePath(path) {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

/** Calls `write` with a temporary path and renames it, so `fileName` is never incomplete. */
async function writeAtomically(fileName, write) {
  await FileSystem.mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  const temporaryPath = getPath(`${uuid.v4()}.partial`);
  try {
    await write(temporaryPath);
    // moveFile fails on iOS when the destination exists.
    await deletePath(getPath(fileName));
    await FileSystem.moveFile(temporaryPath, getPath(fileName));
  } finally {
    await deletePath(temporaryPath);
  }
  return getUri(fileName);
}

async function downloadToPath(url, path) {
  const { statusCode } = await new Promise((resolve, reject) => {
    FileSystem.downloadFile({
      fromUrl: url,
      toFile: path,
      cacheable: false,
      // When iOS could resume a failed download, the library calls this and never settles.
      resumable: () => reject(new Error('Download interrupted')),
    }).promise.then(resolve, reject);
  });
  if (statusCode !== 200) throw new Error(`Download failed with status ${statusCode}`);
}

async function deleteCaptures(directory) {
  const entries = await FileSystem.readDir(directory);
  const captures = entries.filter(entry => CAPTURE_FILE_PATTERN.test(entry.name));
  await Promise.all(captures.map(entry => deletePath(entry.path)));
}

/** @returns {import('../interfaces').Files} */
export function createFiles() {
  return {
    saveFile: (fileName, sourceUri) =>
      writeAtomically(fileName, path => FileSystem.copyFile(sourceUri, path)),

    downloadFile: (fileName, url) => writeAtomically(fileName, path => downloadToPath(url, path)),

    async getFileUri(fileName) {
      return (await FileSystem.exists(getPath(fileName))) ? getUri(fileName) : null;
    },

    deleteFile: fileName => deletePath(getPath(fileName)),

    async deleteAllFiles() {
      await deletePath(MEDIA_DIRECTORY);
      for (const directory of CAPTURE_DIRECTORIES) await deleteCaptures(directory);
    },

    async createUploadPart({ uri, mimeType }) {
      // React Native reports a missing file as a network error, which would read as being offline.
      if (!(await FileSystem.exists(uri))) throw new Error(`File does not exist: ${uri}`);
      return { uri, type: mimeType, name: uri.split('/').pop() };
    },
  };
}
