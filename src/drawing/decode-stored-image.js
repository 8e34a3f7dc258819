import { Skia } from '@shopify/react-native-skia';

/** Resolves to the SkImage at the relative `uri`, or null if it is missing or damaged. */
export async function decodeStoredImage(imageService, uri) {
  try {
    return Skia.Image.MakeImageFromEncoded(
      await imageService.loadEncodedData(uri),
    );
  } catch {
    return null;
  }
}
