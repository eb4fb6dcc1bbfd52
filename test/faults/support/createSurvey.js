import {listAttachments} from 'store/attachments/queries';
import {listPhotos} from 'store/photos/queries';
import {
  createTemporaryLogo,
  saveCompanyProfile,
} from 'store/settings/companyProfile';
import {getWindowSet} from 'store/windowSets/queries';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {createTestStore} from '../../support/createTestStore';
import {
  createAttachmentSeed,
  createPhotoSeed,
} from '../../support/mediaFixtures';
import {takeSnapshot} from './device';

const PROJECT = {
  name: 'Flat 4B',
  openings: [
    {
      wTop: 1200,
      hLeft: 1500,
      windowSet: {elements: [{width: 1170, height: 1450}]},
      photos: [createPhotoSeed()],
      attachments: [createAttachmentSeed()],
    },
    {wTop: 900},
  ],
};

export function pickPhotos({imagePicker}) {
  imagePicker.queueResult([{width: 4000, height: 3000}]);
  return imagePicker.pickPhotos({limit: 1});
}

export async function saveLogo(store, services) {
  const [{path}] = await pickPhotos(services);
  const temporaryLogoPath = await createTemporaryLogo(services, path);
  await saveCompanyProfile(store, {companyName: 'Fenster', temporaryLogoPath});
}

/** Resolves to the `snapshot` and the ids of a device with one record of each type. */
export async function createSurvey() {
  const {store, services} = await createTestStore();
  const [{projectId, openingIds}] = await seedProjects(services, [PROJECT]);
  const [openingId] = openingIds;
  await saveLogo(store, services);
  services.clock.advanceTime(1000);
  return {
    projectId,
    openingIds,
    openingId,
    windowSet: await getWindowSet(store, openingId),
    photoId: (await listPhotos(store, openingId))[0].id,
    attachmentId: (await listAttachments(store, openingId))[0].id,
    snapshot: takeSnapshot(services),
  };
}
