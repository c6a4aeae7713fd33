import type { FileSystem, LocalFile, Services } from '../../src/services/types';
import { readDataUrl, writeBlob } from './blobs';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Picking opens the browser's file dialog, sharing downloads, and a dropped file arrives as if from another app. */
export function createBrowserFileServices(
  fileSystem: FileSystem,
): Pick<Services, 'documentPicker' | 'incomingFiles' | 'shareSheet'> {
  async function copyToCache(file: File): Promise<LocalFile> {
    const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
    await writeBlob(fileSystem, path, file);
    return { path, removeCopy: () => fileSystem.removePath(path) };
  }

  return {
    documentPicker: {
      async pickFile() {
        const file = await chooseFile();
        return file ? copyToCache(file) : null;
      },
    },
    incomingFiles: {
      subscribe(onFile, onError) {
        window.ondragover = event => event.preventDefault();
        window.ondrop = event => {
          event.preventDefault();
          [...(event.dataTransfer?.files ?? [])].forEach(file =>
            copyToCache(file).then(onFile, onError),
          );
        };
        return () => {
          window.ondrop = null;
        };
      },
    },
    shareSheet: {
      async shareFile(path) {
        const response = await fetch(await readDataUrl(fileSystem, path, 'application/json'));
        const href = URL.createObjectURL(await response.blob());
        Object.assign(document.createElement('a'), {
          href,
          download: path.split('/').at(-1),
        }).click();
      },
    },
  };
}
