import {z} from 'zod';
import {ATTACHMENT_MIME_PATTERN, STATUSES} from './enums';
import {LIMITS} from './limits';
import {
  createElementList,
  openingSchema,
  photoSchema,
  projectSchema,
  setElementSchema,
  windowSetSchema,
} from './schemas';

// The rules for whole records that come from outside the app: sync and import.

const id = z.uuid();
// A wrong clock is accepted. This bound only keeps dates and sums in range.
export const timestamp = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));

function createFilePath(directory) {
  return z.string().regex(new RegExp(`^${directory}/[\\w-]{1,64}\\.\\w{1,8}$`));
}

export const RECORD_SCHEMAS = {
  project: projectSchema.extend({
    id,
    status: z.enum(STATUSES),
    isRecovered: z.boolean(),
    createdAt: timestamp,
    detailsEditedAt: timestamp,
    sizeRulesEditedAt: timestamp.nullable().default(null),
    sharedAt: timestamp.nullable(),
    sharedRevision: z.string().max(LIMITS.shortTextLength).nullable(),
  }),
  openingOrder: z.object({projectId: id, openingIds: z.array(id)}),
  opening: openingSchema.extend({
    id,
    projectId: id,
    sortIndex: z.int().nonnegative(),
    isRecovered: z.boolean(),
  }),
  windowSet: windowSetSchema.extend({
    id,
    openingId: id,
    elements: createElementList(setElementSchema.extend({id})),
  }),
  photo: photoSchema.extend({
    id,
    openingId: id,
    filePath: createFilePath('photos'),
    thumbnailPath: createFilePath('thumbnails'),
    width: z.int().positive(),
    height: z.int().positive(),
    createdAt: timestamp,
  }),
  attachment: z.object({
    id,
    openingId: id,
    filePath: createFilePath('attachments'),
    mime: z.string().regex(ATTACHMENT_MIME_PATTERN),
    name: z.string().min(1).max(LIMITS.shortTextLength),
    size: z.int().nonnegative().max(LIMITS.attachmentBytes),
    createdAt: timestamp,
  }),
};
