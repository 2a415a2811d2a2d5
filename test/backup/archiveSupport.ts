import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

type ArchiveFiles = Record<string, Uint8Array>;

export function readManifest(archive: Uint8Array) {
  return JSON.parse(strFromU8(unzipSync(archive)['backup.json']!));
}

/** Unzips `archive`, applies `transform` and zips the result. */
export function rezipArchive(
  archive: Uint8Array,
  transform: (files: ArchiveFiles) => ArchiveFiles,
) {
  return zipSync(transform(unzipSync(archive)));
}

export function replaceManifestText(archive: Uint8Array, text: string) {
  return rezipArchive(archive, files => ({
    ...files,
    'backup.json': strToU8(text),
  }));
}

export function editManifest(
  archive: Uint8Array,
  edit: (manifest: ReturnType<typeof readManifest>) => void,
) {
  const manifest = readManifest(archive);
  edit(manifest);
  return replaceManifestText(archive, JSON.stringify(manifest));
}

export function renameEntries(
  files: ArchiveFiles,
  rename: (path: string) => string,
) {
  return Object.fromEntries(
    Object.entries(files).map(([path, bytes]) => [rename(path), bytes]),
  );
}
