import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { skiaExports } from './skia.mjs';

const { Skia } = skiaExports;
const IMAGE_FILE_NAME = /\.(png|jpe?g)$/i;

/** Returns the sorted paths of the PNG and JPEG files in `directory`, and throws if there are none. */
export function listImagePaths(directory) {
  const names = readdirSync(directory).filter(name =>
    IMAGE_FILE_NAME.test(name),
  );
  if (names.length === 0) {
    throw new Error(`No PNG or JPEG file in directory "${directory}"`);
  }
  return names.sort().map(name => path.join(directory, name));
}

/** Returns the SkImage of the file at `imagePath`. The caller disposes of it. */
export function decodeImageFile(imagePath) {
  const data = Skia.Data.fromBytes(readFileSync(imagePath));
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) {
    throw new Error(`Cannot decode imagePath "${imagePath}"`);
  }
  return image;
}
