export const DEFAULT_SETTINGS = {
  units: 'mm',
  bleedMm: 3,
  safeMm: 3,
  minDpi: 300,
  businessName: '',
  businessContact: '',
  taxLabel: '',
  taxPct: null,
};
