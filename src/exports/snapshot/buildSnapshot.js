import {i18n} from 'localization/i18n';
import {getProjectContents} from 'store/projects/contents';
import {requireRecord} from 'store/requireRecord';
import {getSettings} from 'store/settings/queries';
import {listDownloadingPaths} from 'store/sync/pendingDownloads';
import {
  createAttachmentEntryName,
  createPhotoEntryName,
  getExtension,
} from '../fileNames';
import {cleanFields} from './cleanText';
import {isAvailable, locateFile} from './locateFile';

async function buildPhoto(storage, photo, position) {
  const entryName = createPhotoEntryName(position);
  return {
    ...cleanFields(photo, ['caption']),
    dimensionLines: photo.dimensionLines.map(line =>
      cleanFields(line, ['text']),
    ),
    file: await locateFile(storage, photo.filePath, entryName),
  };
}

async function buildAttachment(storage, attachment, position) {
  const entryName = createAttachmentEntryName(position, attachment);
  return {
    ...cleanFields(attachment, ['name']),
    file: await locateFile(storage, attachment.filePath, entryName),
  };
}

async function buildOpening(storage, opening, openingIndex) {
  const {label, windowSet} = opening;
  const buildAll = (records, buildRecord) =>
    Promise.all(
      records.map((record, fileIndex) =>
        buildRecord(storage, record, {label, openingIndex, fileIndex}),
      ),
    );
  return {
    ...cleanFields(opening, ['label', 'room', 'floor', 'notes']),
    windowSet: windowSet && cleanFields(windowSet, ['name']),
    photos: await buildAll(opening.photos, buildPhoto),
    attachments: await buildAll(opening.attachments, buildAttachment),
  };
}

async function buildCompany(storage, settings) {
  const {companyName, surveyorName, contactDetails, logoPath} = settings;
  const logo =
    logoPath &&
    (await locateFile(storage, logoPath, `logo.${getExtension(logoPath)}`));
  return {
    ...cleanFields({companyName, surveyorName, contactDetails}, [
      'companyName',
      'surveyorName',
      'contactDetails',
    ]),
    logo: logo && isAvailable(logo) ? logo : null,
  };
}

/**
 * Reads everything that an export holds: `{exportedAt, contentRevision,
 * language, company, project, openings}`. The text is cleaned, each opening has
 * its `evaluation`, and each photo and attachment has a `file` (see
 * locateFile). Writers only format this object.
 */
export async function buildSnapshot(store, projectId) {
  const contents = requireRecord(
    await getProjectContents(store, projectId),
    'project',
    projectId,
  );
  const settings = await getSettings(store);
  const storage = {
    fileSystem: store.fileSystem,
    downloadingPaths: new Set(await listDownloadingPaths(store)),
  };
  const openings = [];
  for (const [index, opening] of contents.openings.entries()) {
    openings.push(await buildOpening(storage, opening, index));
  }
  return {
    exportedAt: store.clock.getTime(),
    contentRevision: contents.contentRevision,
    language: settings.reportLanguage ?? i18n.language,
    company: await buildCompany(storage, settings),
    project: cleanFields(contents.project, ['name', 'client', 'site', 'notes']),
    openings,
  };
}
