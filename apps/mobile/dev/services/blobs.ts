import type { FileSystem } from '../../src/services/types';

export async function readDataUrl(
  fileSystem: FileSystem,
  path: string,
  mimeType: string,
): Promise<string> {
  return `data:${mimeType};base64,${await fileSystem.readBase64(path)}`;
}

export async function writeBlob(fileSystem: FileSystem, path: string, blob: Blob): Promise<void> {
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
  await fileSystem.writeBase64(path, String(reader.result).split('base64,')[1] ?? '');
}
