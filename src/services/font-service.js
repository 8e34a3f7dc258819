/** Adapter over Skia's file loader. `fontUrls` maps each bundled family to its file. */
export function createFontService({ fontUrls, skiaData }) {
  async function loadFontFile([family, url]) {
    return { family, data: await skiaData.fromURI(url) };
  }

  return {
    /** Resolves to a `{ family, data }` per font, where `data` is SkData. */
    loadFontFiles: () =>
      Promise.all(Object.entries(fontUrls).map(loadFontFile)),
  };
}
