/** `path` is absolute and not percent-encoded. */
export function getFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
