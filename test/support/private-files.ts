import type { Page } from '@playwright/test';

/** The size of every file in the browser's private file system, by a path like `system/cache/downloads/…`. */
export function privateFiles(page: Page, below = '') {
  return page.evaluate(async (prefix) => {
    const sizes: Record<string, number> = {};
    const queue: [string, FileSystemHandle][] = [['', await navigator.storage.getDirectory()]];
    for (const [path, handle] of queue) {
      try {
        if (handle instanceof FileSystemDirectoryHandle) {
          for await (const [name, child] of handle) queue.push([path ? `${path}/${name}` : name, child]);
        } else if (handle instanceof FileSystemFileHandle && path.startsWith(prefix)) {
          sizes[path] = (await handle.getFile()).size;
        }
      } catch (error) {
        // The app may delete a file while this walk is under way.
        if ((error as DOMException).name !== 'NotFoundError') throw error;
      }
    }
    return sizes;
  }, below);
}

/** The sizes of the files that the desktop route's downloads have put on disk. */
export async function downloadedSizes(page: Page) {
  const files = await privateFiles(page, 'system/cache/downloads/');
  return Object.values(files);
}
