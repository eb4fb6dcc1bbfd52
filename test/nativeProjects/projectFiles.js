import {readFileSync} from 'fs';
import path from 'path';

import {XMLParser} from 'fast-xml-parser';

export const LANGUAGES = ['en', 'de', 'pl', 'fr', 'es', 'it'];

export const resolvePath = relativePath =>
  path.join(__dirname, '../..', relativePath);

export const readText = relativePath =>
  readFileSync(resolvePath(relativePath), 'utf8');

/** Attributes keep their prefix, for example `android:name`. */
export function readXml(relativePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => name === 'uses-permission',
  });
  return parser.parse(readText(relativePath));
}

function convertPlistNode(node) {
  const [[type, children]] = Object.entries(node);
  switch (type) {
    case 'dict':
      return convertPlistDictionary(children.map(convertPlistNode));
    case 'array':
      return children.map(convertPlistNode);
    case 'true':
    case 'false':
      return type === 'true';
    default:
      return children[0]?.['#text'] ?? '';
  }
}

function convertPlistDictionary(keysAndValues) {
  const dictionary = {};
  for (let index = 0; index < keysAndValues.length; index += 2) {
    dictionary[keysAndValues[index]] = keysAndValues[index + 1];
  }
  return dictionary;
}

export function readPlist(relativePath) {
  const parser = new XMLParser({preserveOrder: true, parseTagValue: false});
  const {plist} = parser.parse(readText(relativePath)).find(node => node.plist);
  return convertPlistNode(plist[0]);
}
