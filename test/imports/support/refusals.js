import {describeImportError} from 'components/Import/describeImportError';
import {i18n} from 'localization/i18n';
import {
  EMPTY_FOOTPRINT,
  PROJECT,
  createDevice,
  exportBytes,
  importContent,
  readFootprint,
} from './fixtures';
import {findEntryName, unpackZip} from './zipFiles';

/** Resolves to the ZIP export of PROJECT, its entries, and the name of its JSON entry. */
export async function exportValidZip() {
  const device = await createDevice([PROJECT]);
  const zipBytes = Buffer.from(await exportBytes(device, 'zip'));
  const files = await unpackZip(zipBytes);
  return {zipBytes, files, jsonName: findEntryName(files, '.json')};
}

/** Resolves to the message that the user sees, and asserts that nothing remains. */
export async function readRefusal(content, options) {
  const target = await createDevice();
  const error = await importContent(target, content, options).then(
    ([result]) => result.error,
    rejection => rejection,
  );
  expect(await readFootprint(target)).toEqual(EMPTY_FOOTPRINT);
  return describeImportError(i18n.t, error);
}

/** Returns the JSON text of `content` after `applyEdit(json, firstOpening)`. */
export function editJson(content, applyEdit) {
  const json = JSON.parse(content);
  applyEdit(json, json.openings[0]);
  return JSON.stringify(json);
}
