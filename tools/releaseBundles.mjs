import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const RELEASE_BUNDLES = ['android', 'ios'].map(platform => {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  return {
    platform,
    outputDirectory,
    bundlePath: path.join(outputDirectory, 'index.bundle'),
    sourceMapPath: path.join(outputDirectory, 'index.bundle.map'),
    bytecodePath: path.join(outputDirectory, 'index.hbc'),
  };
});
