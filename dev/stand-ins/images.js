function loadImageElement(url) {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`Cannot decode url "${url}"`));
    image.src = url;
  });
}

export async function getImageSize(url) {
  const { naturalWidth, naturalHeight } = await loadImageElement(url);
  return { width: naturalWidth, height: naturalHeight };
}

export function createImageResizer(fileEntries) {
  async function createResizedImage(url, width, height, format, quality) {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.drawImage(await loadImageElement(url), 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: `image/${format.toLowerCase()}`,
      quality: quality / 100,
    });
    const path = `/caches/${crypto.randomUUID()}.${format}`;
    fileEntries.set(path, await blob.bytes());
    return { path };
  }
  return { createResizedImage };
}
