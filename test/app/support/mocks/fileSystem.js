// An in-memory react-native-fs that fails wherever either system does.
const contentsByPath = new Map();

const normalizePath = path => path.replace('file://', '').replace(/\/$/, '');
const findPaths = prefix =>
  listPaths().filter(path => `${path}/`.startsWith(`${normalizePath(prefix)}/`));

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const TemporaryDirectoryPath = '/temporary/';

export const listPaths = () => [...contentsByPath.keys()];
export const resetFileSystem = () => contentsByPath.clear();

export const mkdir = jest.fn(async () => {});
export const exists = async path => findPaths(path).length > 0;

export async function writeFile(path, contents) {
  contentsByPath.set(normalizePath(path), contents);
}

export async function readFile(path) {
  if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
  return contentsByPath.get(normalizePath(path));
}

export async function readDir(directory) {
  const prefix = `${normalizePath(directory)}/`;
  const names = new Set(findPaths(directory).map(path => path.slice(prefix.length).split('/')[0]));
  return [...names].map(name => ({ name, path: prefix + name }));
}

export async function unlink(path) {
  if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
  findPaths(path).forEach(match => contentsByPath.delete(match));
}

export async function copyFile(source, destination) {
  if (await exists(destination)) throw new Error(`EEXIST: ${destination}`);
  await writeFile(destination, await readFile(source));
}

export async function moveFile(source, destination) {
  await copyFile(source, destination);
  await unlink(source);
}

export const downloadFile = jest.fn(({ fromUrl, toFile }) => ({
  promise: writeFile(toFile, `body of ${fromUrl}`).then(() => ({ statusCode: 200 })),
}));
