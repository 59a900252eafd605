import { readFileSync } from 'node:fs';
import path from 'node:path';

const MEDIA_DIRECTORY = path.join(__dirname, '../media');

/** `imagePath` is the path of an SVG file in dev/media, without the extension. */
export function readImageDataUri(imagePath: string): string {
  const base64 = readFileSync(path.join(MEDIA_DIRECTORY, `${imagePath}.svg`), 'base64');
  return `data:image/svg+xml;base64,${base64}`;
}
