const FILE_SCHEME = 'file://';

export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + encodePath(path);
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
