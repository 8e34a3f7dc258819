/** The maximum length of each text setting that a quote prints. */
export const MAX_DETAIL_LENGTHS = {
  businessName: 80,
  businessContact: 120,
  taxLabel: 40,
};
