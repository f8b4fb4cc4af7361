import type { FileSystem } from '../fileSystem/types';

// The first number in a document scanner's file name increases with each page.
function parseFirstNumber(fileName: string): number {
  return Number(/\d+/.exec(fileName)?.[0] ?? 0);
}

/** Finds the files of the document scanner and the image picker, which never delete them. */
export async function listTemporaryImages({
  cacheDirectory,
  temporaryDirectory,
  listDirectory,
}: FileSystem): Promise<string[]> {
  async function findFiles(
    directory: string,
    namePattern: RegExp,
  ): Promise<string[]> {
    return (await listDirectory(directory))
      .filter(name => namePattern.test(name))
      .sort((left, right) => parseFirstNumber(left) - parseFirstNumber(right))
      .map(name => `${directory}/${name}`);
  }

  const pathLists = await Promise.all([
    // Document scanner: iOS, then Android.
    findFiles(cacheDirectory, /^DOCUMENT_SCAN_.+\.jpg$/),
    findFiles(`${cacheDirectory}/mlkit_docscan_ui_client`, /\.jpe?g$/),
    // Image picker: iOS, then Android.
    findFiles(temporaryDirectory, /^[\dA-F-]{36}\.(jpg|png|gif)$/),
    findFiles(cacheDirectory, /^rn_image_picker_lib_temp_/),
  ]);
  return pathLists.flat();
}
