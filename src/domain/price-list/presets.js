export const PAPER_TINTS = {
  white: '#FFFFFF',
  natural: '#FAF8F1',
  ivory: '#F7F0DF',
  kraft: '#CFAF83',
  grey: '#DDE3EA',
};

const { white, natural, ivory, kraft } = PAPER_TINTS;

const defineSize = (widthMm, heightMm) => ({ widthMm, heightMm });
const definePaper = (weightGsm, coating, texture = 'smooth', tint = white) => ({
  weightGsm,
  coating,
  texture,
  tint,
});

const METRIC_PRESETS = {
  sizes: {
    a4: defineSize(210, 297),
    a5: defineSize(148, 210),
    a6: defineSize(105, 148),
    dl: defineSize(99, 210),
    businessCard: defineSize(85, 55),
    a3: defineSize(297, 420),
    a2: defineSize(420, 594),
    a1: defineSize(594, 841),
    a0: defineSize(841, 1189),
    a7: defineSize(74, 105),
    b5: defineSize(176, 250),
    b2: defineSize(500, 707),
    square148: defineSize(148, 148),
    square210: defineSize(210, 210),
  },
  papers: {
    offset80: definePaper(80, 'uncoated'),
    offset100: definePaper(100, 'uncoated'),
    offset120: definePaper(120, 'uncoated'),
    silk130: definePaper(130, 'silk'),
    silk170: definePaper(170, 'silk'),
    silk250: definePaper(250, 'silk'),
    silk350: definePaper(350, 'silk'),
    gloss130: definePaper(130, 'gloss'),
    gloss170: definePaper(170, 'gloss'),
    gloss250: definePaper(250, 'gloss'),
    matte170: definePaper(170, 'matte'),
    matte300: definePaper(300, 'matte'),
    uncoated300: definePaper(300, 'uncoated'),
    recycled135: definePaper(135, 'uncoated', 'recycled', natural),
    kraft280: definePaper(280, 'uncoated', 'recycled', kraft),
    ivoryLinen: definePaper(240, 'uncoated', 'linen', ivory),
    naturalFelt: definePaper(300, 'uncoated', 'felt', natural),
  },
};

const US_PRESETS = {
  sizes: {
    letter: defineSize(215.9, 279.4),
    halfLetter: defineSize(139.7, 215.9),
    legal: defineSize(215.9, 355.6),
    tabloid: defineSize(279.4, 431.8),
    usBusinessCard: defineSize(88.9, 50.8),
    postcard4x6: defineSize(101.6, 152.4),
    card5x7: defineSize(127, 177.8),
    rackCard: defineSize(101.6, 228.6),
    poster18x24: defineSize(457.2, 609.6),
    poster24x36: defineSize(609.6, 914.4),
  },
  papers: {
    offsetText70: definePaper(104, 'uncoated'),
    matteText80: definePaper(118, 'matte'),
    glossText100: definePaper(148, 'gloss'),
    silkText100: definePaper(148, 'silk'),
    glossCover100: definePaper(270, 'gloss'),
    matteCover100: definePaper(270, 'matte'),
    kraftCover100: definePaper(270, 'uncoated', 'recycled', kraft),
  },
};

const COMMON_PRESETS = {
  colorModes: {
    blackOneSide: { sides: 1, isBlackOnly: true },
    blackTwoSides: { sides: 2, isBlackOnly: true },
    colorOneSide: { sides: 1, isBlackOnly: false },
    colorTwoSides: { sides: 2, isBlackOnly: false },
  },
  finishes: {
    matteLaminate: { kind: 'laminate-matte' },
    glossLaminate: { kind: 'laminate-gloss' },
    spotUv: { kind: 'spot-uv' },
    foil: { kind: 'foil' },
    roundCorners: { kind: 'round-corners' },
  },
  turnaroundTiers: {
    standard: { businessDays: 5 },
    express: { businessDays: 2 },
    nextDay: { businessDays: 1 },
    sameDay: { businessDays: 0 },
    economy: { businessDays: 10 },
  },
};

/**
 * Returns the presets of a group by key: an option's fields without its id,
 * label and price. The presets that suit `units` come first.
 */
export function getPresets(group, units) {
  const [metricPresets, usPresets] = [METRIC_PRESETS[group], US_PRESETS[group]];
  return units === 'in'
    ? { ...COMMON_PRESETS[group], ...usPresets, ...metricPresets }
    : { ...COMMON_PRESETS[group], ...metricPresets, ...usPresets };
}
