import {z} from 'zod';
import {READING_FIELDS} from 'domain/readingFields';
import {RECORD_SCHEMAS, timestamp} from 'domain/recordSchemas';
import {openingSchema, windowSetSchema} from 'domain/schemas';
import {createSave} from 'store/records/changes';
import {listAncestors} from 'store/records/listAncestors';
import {getRecordKey} from 'store/records/versions';

/** Raise this for any change that an older app would misread or drop. */
export const RECORD_FORMAT = 1;

const readingsSchema = openingSchema.pick(
  Object.fromEntries(READING_FIELDS.map(field => [field, true])),
);

const DATA_SCHEMAS = {
  ...RECORD_SCHEMAS,
  conflict: z
    .object({
      id: z.uuid(),
      openingId: z.uuid(),
      readings: readingsSchema.nullable(),
      windowSet: windowSetSchema.nullable(),
    })
    .refine(data => (data.readings === null) !== (data.windowSet === null)),
};

const generation = z.int32().nonnegative();
const deviceId = z.string().regex(/^[\w-]{1,64}$/);

const headerSchema = z.object({
  type: z.enum(Object.keys(DATA_SCHEMAS)),
  id: z.uuid(),
  projectId: z.uuid(),
  openingId: z.uuid().nullable(),
  version: z.object({
    generation,
    updatedAt: timestamp,
    deviceId,
    basedOn: z.record(deviceId, timestamp),
  }),
});

const envelopeSchema = headerSchema.extend({
  format: z.literal(RECORD_FORMAT),
  source: z.string(),
  parentGeneration: generation,
  descendants: z.array(headerSchema),
  data: z.unknown(),
});

function hasMatchingIds({type, id, projectId, openingId}) {
  if (type === 'project' || type === 'openingOrder') {
    return id === projectId && openingId === null;
  }
  return type === 'opening' || type === 'windowSet'
    ? id === openingId
    : openingId !== null;
}

const isTombstone = header => header.version.generation % 2 === 1;

function parseTombstone(record) {
  const isDeletedDescendant = header =>
    isTombstone(header) &&
    hasMatchingIds(header) &&
    header.projectId === record.projectId &&
    listAncestors(header).map(getRecordKey).includes(getRecordKey(record));
  const isValid =
    record.data === null && record.descendants.every(isDeletedDescendant);
  return isValid ? record : null;
}

function parseLiveRecord(record) {
  const {data} = DATA_SCHEMAS[record.type].safeParse(record.data);
  if (!data) {
    return null;
  }
  const keys = createSave(
    record.type,
    data,
    data.projectId ?? record.projectId,
  );
  const isValid = ['id', 'projectId', 'openingId'].every(
    field => keys[field] === record[field],
  );
  return isValid ? {...record, data, descendants: []} : null;
}

/** Validates a pulled value. Returns `{record}`, or `{source, reason}` to skip it. */
export function parseRecord(value) {
  const {source} = value;
  if (value.format > RECORD_FORMAT) {
    return {source, reason: 'newerFormat'};
  }
  const {data: envelope} = envelopeSchema.safeParse(value);
  if (!envelope || !hasMatchingIds(envelope)) {
    return {source, reason: 'corrupt'};
  }
  const record = isTombstone(envelope)
    ? parseTombstone(envelope)
    : parseLiveRecord(envelope);
  return record ? {record} : {source, reason: 'corrupt'};
}
