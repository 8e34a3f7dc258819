// `roughness` blurs the reflection and `reflectance` scales it. `inkAbsorption`
// lightens solid ink, `relief` scales the texture and `tooth` the fine grain.
const OPTICS_BY_COATING = {
  uncoated: {
    roughness: 0.6,
    reflectance: 0.02,
    inkAbsorption: 0.15,
    relief: 1,
    tooth: 1,
  },
  matte: {
    roughness: 0.26,
    reflectance: 0.05,
    inkAbsorption: 0.03,
    relief: 0.9,
    tooth: 0.45,
  },
  silk: {
    roughness: 0.11,
    reflectance: 0.1,
    inkAbsorption: 0.01,
    relief: 0.8,
    tooth: 0.25,
  },
  gloss: {
    roughness: 0.03,
    reflectance: 0.21,
    inkAbsorption: 0,
    relief: 0.7,
    tooth: 0.1,
  },
};

// A film replaces the paper's own sheen and partly fills its texture.
const OPTICS_BY_LAMINATE = {
  'laminate-matte': {
    roughness: 0.5,
    reflectance: 0.11,
    inkAbsorption: 0.07,
    relief: 0.4,
    tooth: 0.08,
  },
  'laminate-gloss': {
    roughness: 0.005,
    reflectance: 0.26,
    inkAbsorption: 0,
    relief: 0.35,
    tooth: 0,
  },
};

/** Returns how the outermost layer, a laminate or the paper's coating, takes light. */
export function getSurfaceOptics(paper, finishes) {
  const laminate = finishes.find(({ kind }) => kind in OPTICS_BY_LAMINATE);
  return laminate
    ? OPTICS_BY_LAMINATE[laminate.kind]
    : OPTICS_BY_COATING[paper.coating];
}
