import {createTextPdf} from '../fakes/createTextPdf';
import {drawPhoto} from './drawPhoto';

/** Gives each photo and attachment of `projects` its content, drawn in code. */
export function addFileContents(projects) {
  // Generated projects repeat one photo object, which is then drawn once.
  const drawingsByPhoto = new Map();

  async function completePhoto(photo) {
    if (!drawingsByPhoto.has(photo)) {
      const {width = 1600, height = 1200} = photo;
      const paletteIndex = drawingsByPhoto.size;
      drawingsByPhoto.set(photo, drawPhoto({width, height, paletteIndex}));
    }
    return {...photo, ...(await drawingsByPhoto.get(photo))};
  }

  const completeAttachment = ({name}) => ({
    name,
    mime: 'application/pdf',
    bytes: createTextPdf(['Floor plan', 'A sample attachment.']),
  });

  const completeOpening = async ({
    photos = [],
    attachments = [],
    ...fields
  }) => ({
    ...fields,
    photos: await Promise.all(photos.map(completePhoto)),
    attachments: attachments.map(completeAttachment),
  });

  return Promise.all(
    projects.map(async ({openings = [], ...fields}) => ({
      ...fields,
      openings: await Promise.all(openings.map(completeOpening)),
    })),
  );
}
