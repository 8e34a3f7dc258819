import { Skia } from '@shopify/react-native-skia';

const fontSetsByService = new WeakMap();

function createFontSet(fontFiles) {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const { family, data } of fontFiles) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) {
      throw new Error(`The file of font family "${family}" is not a font`);
    }
    provider.registerFont(typeface, family);
  }
  return { provider, families: fontFiles.map(({ family }) => family) };
}

/** Resolves to the bundled fonts as `{ provider, families }`. Only a success is cached. */
export async function loadFonts(fontService) {
  if (!fontSetsByService.has(fontService)) {
    const fontFiles = await fontService.loadFontFiles();
    fontSetsByService.set(fontService, createFontSet(fontFiles));
  }
  return fontSetsByService.get(fontService);
}
