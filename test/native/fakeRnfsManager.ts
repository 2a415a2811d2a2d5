import {createHash} from 'node:crypto';

import {Platform} from 'react-native';

/** File contents by path. Directories are implicit. */
export const storedFiles = new Map();

/** Android passes the path of a read, write or copy through `Uri.parse`. */
function resolveStreamPath(path) {
  return Platform.OS === 'android'
    ? decodeURIComponent(path.split(/[?#]/)[0])
    : path;
}

function listPathsUnder(path) {
  return [...storedFiles.keys()].filter(
    candidate => candidate === path || candidate.startsWith(`${path}/`),
  );
}

function readBytes(path) {
  if (!storedFiles.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return storedFiles.get(path);
}

/** The native module of react-native-fs. */
export const fakeRnfsManager = {
  RNFSDocumentDirectoryPath: '/app/files',
  RNFSLibraryDirectoryPath: '/app/Library',
  RNFSCachesDirectoryPath: '/app/cache',
  RNFSTemporaryDirectoryPath: '/app/tmp',
  addListener() {},
  removeListeners() {},
  async mkdir() {},
  exists: async path => listPathsUnder(path).length > 0,
  stat: async path => ({size: readBytes(path).length}),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(readBytes(path)).digest('hex'),
  readFile: async path => readBytes(resolveStreamPath(path)).toString('base64'),
  async writeFile(path, base64) {
    storedFiles.set(resolveStreamPath(path), Buffer.from(base64, 'base64'));
  },
  async copyFile(sourcePath, destinationPath) {
    if (Platform.OS === 'ios' && storedFiles.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    storedFiles.set(
      resolveStreamPath(destinationPath),
      readBytes(resolveStreamPath(sourcePath)),
    );
  },
  async unlink(path) {
    const paths = listPathsUnder(path);
    if (paths.length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
    paths.forEach(filePath => storedFiles.delete(filePath));
  },
  async readDir(directory) {
    const names = listPathsUnder(directory).map(
      path => path.slice(directory.length + 1).split('/')[0],
    );
    return [...new Set(names)].map(name => ({
      name,
      path: `${directory}/${name}`,
    }));
  },
};
