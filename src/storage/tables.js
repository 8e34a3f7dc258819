import {
  EMPTY_PRICE_LIST,
  OPTION_GROUPS,
} from '../domain/price-list/price-list';
import { DEFAULT_SETTINGS } from '../domain/settings';

// A table is a JSON array of records under one key. This module converts between
// tables and "data", the shape in memory, where the price list is one object.

export const FORMAT_VERSION_KEY = 'formatVersion';
export const FORMAT_VERSION = 1;

export const EMPTY_DATA = {
  priceList: EMPTY_PRICE_LIST,
  settings: DEFAULT_SETTINGS,
  designs: [],
  reports: [],
  jobs: [],
  unsavedJobs: [],
  unsavedPriceList: null,
};

/** Returns the JSON array in `rawText`, or null when it holds anything else. */
export function parseArray(rawText) {
  try {
    const value = JSON.parse(rawText);
    return Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

/** Version 1.0 of the app stored colour modes without `isBlackOnly`. */
function addOptionalFields(priceList) {
  const colorModes = priceList.colorModes.map(colorMode => ({
    ...colorMode,
    isBlackOnly: colorMode.isBlackOnly ?? false,
  }));
  return { ...priceList, colorModes };
}

/** Builds the data from `tables`, which omits the tables that have no key. */
export function convertTablesToData(tables) {
  const priceList = { ...EMPTY_PRICE_LIST, ...tables.priceList?.[0] };
  for (const group of OPTION_GROUPS) {
    priceList[group] = tables[group] ?? EMPTY_PRICE_LIST[group];
  }
  const priceListEdit = tables.unsavedPriceList?.[0] ?? null;
  return {
    priceList: addOptionalFields(priceList),
    settings: tables.settings?.[0] ?? DEFAULT_SETTINGS,
    designs: tables.designs ?? [],
    reports: tables.reports ?? [],
    jobs: tables.jobs ?? [],
    unsavedJobs: tables.unsavedJobs ?? [],
    unsavedPriceList: priceListEdit && {
      ...priceListEdit,
      priceList: addOptionalFields(priceListEdit.priceList),
    },
  };
}

function splitPriceList(priceList) {
  const tables = {};
  const record = { ...priceList };
  for (const group of OPTION_GROUPS) {
    tables[group] = priceList[group];
    delete record[group];
  }
  return { ...tables, priceList: [record] };
}

/** Converts some or all properties of the data to tables, keeping their order. */
export function convertDataToTables(data) {
  const tables = {};
  for (const [name, value] of Object.entries(data)) {
    if (name === 'priceList') {
      Object.assign(tables, splitPriceList(value));
    } else if (Array.isArray(value)) {
      tables[name] = value;
    } else {
      tables[name] = value === null ? [] : [value];
    }
  }
  return tables;
}
