import fs from 'node:fs';
import path from 'node:path';

export function writeOutputFile(filePath: string, content: string | Buffer): void {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

export function writeJsonFile(filePath: string, value: unknown): void {
  writeOutputFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}
