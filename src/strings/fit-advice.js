import {
  formatDimensions,
  formatLength,
  MM_PER_INCH,
} from '../domain/format/format-length';
import { formatNumber } from '../domain/format/format-number';
import { joinDetails } from './common';
import { roundEstimate } from './fit-checker';

const CM_PER_METRE = 100;
const CM_PER_FOOT = 30.48;
const SIZE_STEPS_MM_BY_UNITS = { mm: 1, in: MM_PER_INCH / 10 };

function formatDistance(distanceCm, units) {
  if (units === 'in') {
    return `${formatNumber(distanceCm / CM_PER_FOOT, 1)} ft`;
  }
  return distanceCm < CM_PER_METRE
    ? `${formatNumber(distanceCm, 0)} cm`
    : `${formatNumber(distanceCm / CM_PER_METRE, 1)} m`;
}

export function describeSizeChange(size, totalText) {
  return joinDetails(`Size changed to ${size.label}`, totalText);
}

/** Each function returns the `{ title, detail }` of one result of getFitAdvice. */
export const fitAdviceStrings = {
  otherSize: ({ size, effectiveDpi }) => ({
    title: `Switch to ${size.label}`,
    detail: `This image fits it at ${effectiveDpi} DPI`,
  }),

  evenMargin({ marginMm, dpi }, { units, bleedMm }) {
    const margin = formatLength(roundEstimate(marginMm, units), units);
    const bleed = formatLength(bleedMm, units);
    return {
      title: 'Crop marks or extra bleed?',
      detail: `At ${dpi} DPI this is the trim size plus ${margin} on every edge. Export it without marks, with ${bleed} bleed.`,
    };
  },

  largestTrimSize({ widthMm, heightMm }, { units, minDpi }) {
    const stepMm = SIZE_STEPS_MM_BY_UNITS[units];
    const roundDown = lengthMm => Math.floor(lengthMm / stepMm) * stepMm;
    const size = { widthMm: roundDown(widthMm), heightMm: roundDown(heightMm) };
    return {
      title: `Prints sharp up to ${formatDimensions(size, units)}`,
      detail: `The largest trimmed size at ${minDpi} DPI`,
    };
  },

  sharpDistanceCm: (distanceCm, { units }) => ({
    title: `Looks sharp from ${formatDistance(distanceCm, units)} away`,
    detail: 'From there, its pixels are too small to see',
  }),
};
