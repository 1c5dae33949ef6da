import { createFiles } from '../../../src/platform/phone/files';
import { downloadFile, listPaths, mkdir, readFile, writeFile } from '../support/mocks/fileSystem';

const SOURCE_URI = 'file:///caches/resized.JPEG';
const VOICE_URL = 'https://rifqa.test/voice';
const files = createFiles();

async function savePhoto(contents) {
  await writeFile(SOURCE_URI, contents);
  return files.saveFile('photo.jpg', SOURCE_URI);
}

describe('saveFile', () => {
  test('stores the file under its name', async () => {
    await savePhoto('first');
    expect(await readFile(await files.getFileUri('photo.jpg'))).toBe('first');
  });

  test('replaces a file of the same name', async () => {
    await savePhoto('first');
    expect(await readFile(await savePhoto('second'))).toBe('second');
  });

  test('keeps a file that is saved onto itself', async () => {
    const uri = await savePhoto('first');
    expect(await readFile(await files.saveFile('photo.jpg', uri))).toBe('first');
  });

  test('excludes the directory from backups', async () => {
    await savePhoto('first');
    expect(mkdir).toHaveBeenCalledWith('/documents/media', { NSURLIsExcludedFromBackupKey: true });
  });

  test('rejects when the source is missing', async () => {
    await expect(files.saveFile('photo.jpg', SOURCE_URI)).rejects.toThrow('ENOENT');
  });
});

describe('downloadFile', () => {
  test('stores the response body', async () => {
    const uri = await files.downloadFile('voice.m4a', VOICE_URL);
    expect(await readFile(uri)).toBe(`body of ${VOICE_URL}`);
  });

  test.each([206, 403])('stores nothing after status %i', async statusCode => {
    downloadFile.mockImplementationOnce(({ toFile }) => ({
      promise: writeFile(toFile, 'body').then(() => ({ statusCode })),
    }));
    await expect(files.downloadFile('voice.m4a', VOICE_URL)).rejects.toThrow(
      `status ${statusCode}`,
    );
    expect(listPaths()).toEqual([]);
  });

  test('stores nothing when the connection drops', async () => {
    downloadFile.mockImplementationOnce(({ toFile }) => ({
      promise: writeFile(toFile, 'partial').then(() =>
        Promise.reject(new Error('Connection reset')),
      ),
    }));
    await expect(files.downloadFile('voice.m4a', VOICE_URL)).rejects.toThrow('Connection reset');
    expect(listPaths()).toEqual([]);
  });

  test('rejects when the library waits for a resume', async () => {
    downloadFile.mockImplementationOnce(({ resumable }) => ({
      promise: new Promise(() => resumable()),
    }));
    await expect(files.downloadFile('voice.m4a', VOICE_URL)).rejects.toThrow('interrupted');
  });
});

describe('a missing file', () => {
  test('has no URI', async () => {
    expect(await files.getFileUri('missing.jpg')).toBeNull();
  });

  test('is ignored by deleteFile', async () => {
    await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });

  test('is rejected by createUploadPart', async () => {
    const file = { uri: SOURCE_URI, mimeType: 'image/jpeg' };
    await expect(files.createUploadPart(file)).rejects.toThrow('does not exist');
  });
});

test('deleteFile removes a saved file', async () => {
  await savePhoto('first');
  await files.deleteFile('photo.jpg');
  expect(await files.getFileUri('photo.jpg')).toBeNull();
});

test('deleteAllFiles removes saved files, captures and recordings only', async () => {
  await savePhoto('first');
  await writeFile('/temporary/VisionCamera_1.jpg', 'selfie');
  await writeFile('/caches/recording.m4a', 'audio');
  await writeFile('/caches/rifqa.sqlite.lck', '');
  await files.deleteAllFiles();
  expect(listPaths()).toEqual(['/caches/rifqa.sqlite.lck']);
});

test("createUploadPart returns React Native's FormData value", async () => {
  const uri = await savePhoto('first');
  expect(await files.createUploadPart({ uri, mimeType: 'image/jpeg' })).toEqual({
    uri,
    type: 'image/jpeg',
    name: 'photo.jpg',
  });
});
