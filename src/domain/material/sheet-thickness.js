// Typical bulk, in micrometres of thickness per gsm.
const BULK_BY_COATING = { gloss: 0.8, silk: 0.9, matte: 1, uncoated: 1.22 };

/** Estimates the thickness of one sheet from its weight and coating. */
export function getSheetThicknessMm({ weightGsm, coating }) {
  return (weightGsm * BULK_BY_COATING[coating]) / 1000;
}
