const EIGHTH_INCH_MM = 3.175;

/** The settings that saving each region's sample price list also changes. */
export const SAMPLE_SETTINGS_BY_REGION = {
  metric: {},
  us: { units: 'in', bleedMm: EIGHTH_INCH_MM, safeMm: EIGHTH_INCH_MM },
};
