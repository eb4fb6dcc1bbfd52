import {LIMITS} from 'domain/limits';
import {pickReadings} from 'domain/readingFields';
import {SIZE_RULE_FIELDS} from 'domain/sizeRules';
import {FORMAT_NAME, FORMAT_VERSION} from './formatVersion';

const OPERATION_FIELDS = ['operation', 'hingeSide', 'direction'];

const pickFields = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field] ?? null]));

const toIsoTime = time => (time === null ? null : new Date(time).toISOString());

function convertProject(project) {
  return {
    ...pickFields(project, ['id', 'name', 'client', 'site', 'notes']),
    ...pickFields(project, ['context', 'units', 'status', 'isRecovered']),
    ...pickFields(project, SIZE_RULE_FIELDS),
    createdAt: toIsoTime(project.createdAt),
    detailsEditedAt: toIsoTime(project.detailsEditedAt),
    updatedAt: toIsoTime(project.updatedAt),
    sharedAt: toIsoTime(project.sharedAt),
  };
}

function convertWindowSet(windowSet) {
  return {
    ...pickFields(windowSet, ['id', 'name', 'layout']),
    elements: windowSet.elements.map(element => ({
      ...pickFields(element, ['id', 'kind', 'width', 'height', 'bottomOffset']),
      ...pickFields(element, OPERATION_FIELDS),
    })),
  };
}

function convertPhoto(photo) {
  return {
    id: photo.id,
    ...pickFields(photo.file, ['entryName', 'availability']),
    ...pickFields(photo, ['width', 'height', 'caption']),
    dimensionLines: photo.dimensionLines.map(line =>
      pickFields(line, ['x1', 'y1', 'x2', 'y2', 'field', 'text']),
    ),
    createdAt: toIsoTime(photo.createdAt),
  };
}

function convertAttachment(attachment) {
  return {
    id: attachment.id,
    ...pickFields(attachment.file, ['entryName', 'availability']),
    ...pickFields(attachment, ['name', 'mime', 'size']),
    createdAt: toIsoTime(attachment.createdAt),
  };
}

function convertEvaluation(evaluation) {
  return {
    smallestWidth: evaluation.width,
    smallestHeight: evaluation.height,
    widthSpread: evaluation.widthSpread,
    heightSpread: evaluation.heightSpread,
    diagonalDifference: evaluation.diagonalDifference,
    recommendedFrame: evaluation.frame,
    setSize: evaluation.set?.size ?? null,
    orderSize: evaluation.orderSize,
  };
}

function convertOpening(opening, index) {
  return {
    id: opening.id,
    sortIndex: index,
    ...pickFields(opening, ['label', 'type', 'room', 'floor', 'notes']),
    ...pickFields(opening, OPERATION_FIELDS),
    isRecovered: opening.isRecovered,
    updatedAt: toIsoTime(opening.updatedAt),
    readings: pickReadings(opening),
    copiedFields: opening.copiedFields,
    windowSet: opening.windowSet && convertWindowSet(opening.windowSet),
    result: convertEvaluation(opening.evaluation),
    warnings: opening.evaluation.warnings,
    photos: opening.photos.map(convertPhoto),
    attachments: opening.attachments.map(convertAttachment),
  };
}

// Only a merge in sync causes this. An import refuses such counts without the flag.
function exceedsLimits(openings) {
  return (
    openings.length > LIMITS.openingsPerProject ||
    openings.some(({photos}) => photos.length > LIMITS.photosPerOpening)
  );
}

/** Returns the content of the JSON and XML files, as docs/schemas/ defines it. */
export function createDataDocument({exportedAt, company, project, openings}) {
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt: toIsoTime(exportedAt),
    lengthUnit: 'mm',
    exceedsLimits: exceedsLimits(openings),
    company: {
      ...pickFields(company, ['companyName', 'surveyorName', 'contactDetails']),
      logoEntryName: company.logo?.entryName ?? null,
    },
    project: convertProject(project),
    openings: openings.map(convertOpening),
  };
}
