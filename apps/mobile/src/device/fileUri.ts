const FILE_SCHEME = 'file://';

export function formatFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
