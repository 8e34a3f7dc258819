/** Counts the pixels whose channels differ by more than `tolerance`. */
export function countColoredPixels({ data }, tolerance = 12) {
  let coloredCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const channels = data.subarray(offset, offset + 3);
    const chroma = Math.max(...channels) - Math.min(...channels);
    coloredCount += Number(chroma > tolerance);
  }
  return coloredCount;
}
