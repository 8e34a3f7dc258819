import { readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

/** Returns the attributes of each `tagName` element in the XML file at `path`. */
export function readXmlElements(path, tagName) {
  const xml = new DOMParser().parseFromString(readText(path), 'text/xml');
  return Array.from(xml.getElementsByTagName(tagName), ({ attributes }) =>
    Object.fromEntries(
      Array.from(attributes, ({ name, value }) => [name, value]),
    ),
  );
}
