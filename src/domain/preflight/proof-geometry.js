/** The crop that keeps a whole image. */
export const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };

function insetRect(rect, insetMm) {
  const limitedInsetMm = Math.min(insetMm, rect.width / 2, rect.height / 2);
  return {
    x: rect.x + limitedInsetMm,
    y: rect.y + limitedInsetMm,
    width: rect.width - 2 * limitedInsetMm,
    height: rect.height - 2 * limitedInsetMm,
  };
}

function getCoveringRect(rect, { widthPx, heightPx }) {
  const mmPerPixel = Math.max(rect.width / widthPx, rect.height / heightPx);
  const width = widthPx * mmPerPixel;
  const height = heightPx * mmPerPixel;
  return {
    x: (rect.width - width) / 2,
    y: (rect.height - height) / 2,
    width,
    height,
  };
}

export function getBleedSize(trimSize, bleedMm) {
  return {
    widthMm: trimSize.widthMm + 2 * bleedMm,
    heightMm: trimSize.heightMm + 2 * bleedMm,
  };
}

/**
 * Places the guides and the design. Every rect is `{ x, y, width, height }` in
 * millimetres from the top-left corner of the bleed box. The design is centred
 * and scaled to cover the bleed box; `imageRect` is null without a design.
 */
export function getProofGeometry({ design, trimSize, settings }) {
  const { widthMm, heightMm } = getBleedSize(trimSize, settings.bleedMm);
  const bleedRect = { x: 0, y: 0, width: widthMm, height: heightMm };
  const trimRect = insetRect(bleedRect, settings.bleedMm);
  return {
    bleedRect,
    trimRect,
    safeRect: insetRect(trimRect, settings.safeMm),
    imageRect: design ? getCoveringRect(bleedRect, design) : null,
  };
}

/**
 * Returns the part of the design that survives the cut, as
 * `{ x, y, width, height }` fractions (0 to 1) of the image's width and height.
 */
export function getTrimCrop({ design, trimSize, settings }) {
  const { trimRect, imageRect } = getProofGeometry({
    design,
    trimSize,
    settings,
  });
  return {
    x: (trimRect.x - imageRect.x) / imageRect.width,
    y: (trimRect.y - imageRect.y) / imageRect.height,
    width: trimRect.width / imageRect.width,
    height: trimRect.height / imageRect.height,
  };
}
