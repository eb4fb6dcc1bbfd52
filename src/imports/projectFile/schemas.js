import {z} from 'zod';
import {LIMITS} from 'domain/limits';
import {READING_FIELDS} from 'domain/readingFields';
import {RECORD_SCHEMAS} from 'domain/recordSchemas';
import {FORMAT_VERSION} from 'exports/data/formatVersion';

// The domain's record rules, in the layout of docs/schemas/mullion-project.schema.json.
// Derived values, such as `result` and `warnings`, are dropped.

const {project, opening, windowSet, photo, attachment} = RECORD_SCHEMAS;

const READING_MASK = Object.fromEntries(
  READING_FIELDS.map(field => [field, true]),
);

const time = z.iso
  .datetime({offset: true})
  .transform(text => Date.parse(text))
  .pipe(project.shape.createdAt);

// Null if the file was missing or still downloading at export.
const entryName = z.string().min(1).nullable();

export const projectFileSchema = z.object({
  formatVersion: z.int().min(1).max(FORMAT_VERSION),
  lengthUnit: z.literal('mm'),
  exceedsLimits: z.boolean().default(false),
  project: project
    .omit({sharedRevision: true, sizeRulesEditedAt: true})
    .extend({
      createdAt: time,
      detailsEditedAt: time,
      sharedAt: time.nullable().default(null),
    }),
  // Parsed one at a time, so that a large project does not block the UI.
  openings: z.array(z.unknown()),
});

export const openingFileSchema = opening
  .omit({...READING_MASK, projectId: true, sortIndex: true})
  .extend({
    // Strict, because a misspelt key would otherwise lose a reading silently.
    readings: opening.pick(READING_MASK).strict(),
    windowSet: windowSet.omit({openingId: true}).nullable().default(null),
    photos: z.array(
      photo
        .omit({openingId: true, filePath: true, thumbnailPath: true})
        .extend({entryName, createdAt: time}),
    ),
    attachments: z.array(
      attachment
        .omit({openingId: true, filePath: true})
        .extend({entryName, createdAt: time}),
    ),
  });

// Sync keeps everything when it merges, so it can take a project past these two
// limits. Its export then has `exceedsLimits`, and must still be imported.

export const openingCountSchema = z.object({
  openings: z
    .array(z.unknown())
    .max(LIMITS.openingsPerProject, 'tooManyOpenings'),
});

export const photoCountSchema = z.object({
  photos: z.array(z.unknown()).max(LIMITS.photosPerOpening, 'tooManyPhotos'),
});
