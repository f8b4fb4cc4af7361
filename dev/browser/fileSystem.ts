import { getScansDirectory } from '../../src/scan/pageImages';
import {
  createFakeFileSystem,
  type FakeFileSystem,
} from '../../test/fileSystem.fake';

/** Holds files in memory, and mirrors page images in Cache Storage so that they survive a reload. */
export function createBrowserFileSystem(): FakeFileSystem {
  const fileSystem = createFakeFileSystem();
  const { files } = fileSystem;
  const objectUrls = new Map<string, string>();
  const imageCache = loadCachedImages();

  async function loadCachedImages(): Promise<Cache> {
    const cache = await caches.open('pageImages');
    for (const request of await cache.keys()) {
      const content = await (await cache.match(request))?.arrayBuffer();
      files.set(new URL(request.url).pathname, new Uint8Array(content ?? []));
    }
    return cache;
  }

  function createBlob(path: string): Blob {
    return new Blob([(files.get(path) ?? '') as BlobPart]);
  }

  return {
    ...fileSystem,
    getFileUri(path) {
      const objectUrl =
        objectUrls.get(path) ?? URL.createObjectURL(createBlob(path));
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    listDirectory: path =>
      imageCache.then(() => fileSystem.listDirectory(path)),
    async moveFile(sourcePath, destinationPath) {
      await fileSystem.moveFile(sourcePath, destinationPath);
      if (destinationPath.startsWith(getScansDirectory(fileSystem))) {
        const cache = await imageCache;
        await cache.put(
          destinationPath,
          new Response(createBlob(destinationPath)),
        );
      }
    },
    async removePath(path) {
      const previousPaths = [...files.keys()];
      await fileSystem.removePath(path);
      const cache = await imageCache;
      const removedPaths = previousPaths.filter(
        filePath => !files.has(filePath),
      );
      await Promise.all(removedPaths.map(filePath => cache.delete(filePath)));
    },
  };
}
