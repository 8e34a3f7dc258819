/** The window size and safe-area insets, in points, of each captured device. */
export const DEVICES_BY_SIZE = {
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  '390x844': {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  '820x1180': {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
  '1180x820': {
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
  },
};
