import { Skia } from '@shopify/react-native-skia';

/** Resolves to the SkImage at the relative `uri`, or null if it is missing or damaged. */
export async function decodeStoredImage(imageService, uri) {
  try {
    const data = await imageService.loadEncodedData(uri);
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    return image;
  } catch {
    return null;
  }
}

/**
 * Resolves to the result of `analyzeImage(image)` for the image at `uri`, or to
 * null if that cannot be decoded or Skia has no memory for the analysis.
 */
export async function analyzeStoredImage(imageService, uri, analyzeImage) {
  const image = await decodeStoredImage(imageService, uri);
  try {
    return image && (await analyzeImage(image));
  } catch {
    return null;
  } finally {
    image?.dispose();
  }
}
