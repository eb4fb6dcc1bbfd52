import {XMLBuilder} from 'fast-xml-parser';
import {mapWithProgress} from 'jobs/createJob';
import {createDataDocument} from './createDataDocument';

const ITEM_NAME_BY_LIST = {
  attachments: 'attachment',
  copiedFields: 'field',
  dimensionLines: 'dimensionLine',
  elements: 'element',
  fields: 'field',
  photos: 'photo',
  warnings: 'warning',
};

/** Omits nulls, and wraps the items of the list `name` in their own elements. */
function toXmlNode(value, name) {
  if (Array.isArray(value)) {
    return {[ITEM_NAME_BY_LIST[name]]: value.map(item => toXmlNode(item))};
  }
  if (typeof value !== 'object') {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, child]) => child !== null)
      .map(([childName, child]) => [childName, toXmlNode(child, childName)]),
  );
}

export async function writeXml({snapshot, path, job}) {
  const {openings, ...header} = createDataDocument(snapshot);
  const builder = new XMLBuilder({format: true, suppressEmptyNode: true});
  // One call for each opening, because one for all of them blocks the UI.
  const openingElements = await mapWithProgress(job, openings, opening =>
    builder.build({opening: toXmlNode(opening)}),
  );
  const xml = [
    '<?xml version="1.0" encoding="UTF-8"?>\n<mullionProject>\n',
    builder.build(toXmlNode(header)),
    '<openings>\n',
    ...openingElements,
    '</openings>\n</mullionProject>\n',
  ].join('');
  await job.services.fileSystem.writeFile(path, xml, 'utf8');
}
