import { LAMINATE_KINDS } from '../price-list/price-list';
import { hasFinishKind } from './finish-kinds';

const MAX_THIN_PAPER_GSM = 100;
const EMBOSSED_TEXTURES = ['felt', 'linen'];

/** Returns a code for each way in which the finishes or the ink suit the paper poorly. */
export function getMaterialAdvice({ paper, finishes, inkTier }) {
  const isUncoated = paper.coating === 'uncoated';
  const isLaminated = LAMINATE_KINDS.some(kind =>
    hasFinishKind(finishes, kind),
  );
  const conditionsByCode = {
    // A laminate seals the paper, so the varnish cannot soak in.
    spotUvOnUncoated:
      isUncoated && !isLaminated && hasFinishKind(finishes, 'spot-uv'),
    laminateOnTexture: isLaminated && EMBOSSED_TEXTURES.includes(paper.texture),
    laminateOnThinPaper: isLaminated && paper.weightGsm <= MAX_THIN_PAPER_GSM,
    heavyInkOnUncoated: isUncoated && inkTier.level === 'heavy',
  };
  return Object.keys(conditionsByCode).filter(code => conditionsByCode[code]);
}
