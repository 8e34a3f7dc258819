// `options` are labels from the metric sample price list, and `artworkNames` are
// the front and back entries of DEMO_ARTWORK. The rest are fields of the job.
export const DEMO_JOBS = [
  {
    name: 'Annual report',
    productType: 'brochure',
    quantity: 200,
    foldStyle: 'saddle-stitch',
    pageCount: 32,
    options: ['A4', 'Silk 170', 'Full colour, two-sided', 'Matte laminate'],
  },
  {
    name: 'Loyalty cards',
    productType: 'custom',
    quantity: 2500,
    options: ['Business card', 'Kraft', 'Black', 'Round corners'],
  },
  {
    name: 'Open studio',
    productType: 'poster',
    quantity: 25,
    inkLevel: 'heavy',
    options: ['A2', 'Gloss 250', 'Full colour'],
    artworkNames: ['open-studio'],
  },
  {
    name: 'Spring menu',
    productType: 'brochure',
    quantity: 500,
    foldStyle: 'tri-fold',
    orientation: 'landscape',
    status: 'ready',
    options: ['A4', 'Silk 170', 'Full colour, two-sided'],
    artworkNames: ['spring-menu-outside', 'spring-menu-inside'],
  },
  {
    name: 'Harbour Nights',
    quantity: 1000,
    inkLevel: 'medium',
    status: 'checked',
    options: ['A5', 'Silk 170', 'Full colour', 'Gloss laminate'],
    artworkNames: ['harbour-nights'],
  },
];
