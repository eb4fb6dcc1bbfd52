import {addAttachment, deleteAttachment} from 'store/attachments/commands';
import {reorderOpenings} from 'store/openingOrders/commands';
import {
  createOpening,
  deleteOpening,
  duplicateOpening,
  updateOpening,
} from 'store/openings/commands';
import {addPickedPhotos, deletePhoto, updatePhoto} from 'store/photos/commands';
import {
  applySizeSettings,
  changeProjectStatus,
  createProject,
  deleteProject,
  markProjectShared,
  updateProject,
} from 'store/projects/commands';
import {updateSettings} from 'store/settings/commands';
import {saveCompanyProfile} from 'store/settings/companyProfile';
import {setSyncEnabled} from 'store/sync/syncState';
import {deleteWindowSet, saveWindowSet} from 'store/windowSets/commands';
import {createTestStore} from '../support/createTestStore';
import {PLAN_DOCUMENT} from '../support/mediaFixtures';
import {createSurvey, pickPhotos, saveLogo} from './support/createSurvey';
import {restoreSnapshot} from './support/device';
import {readStoredData} from './support/storedData';
import {testEachFault} from './support/testEachFault';

const NEW_OPENING = {label: 'W3', type: 'window', wTop: 800};
const SET_VALUES = {
  name: 'Pair',
  elements: [
    {kind: 'fixed', width: 500, height: 1450},
    {kind: 'sash', width: 670, height: 1450},
  ],
};

let survey;
beforeAll(async () => {
  survey = await createSurvey();
});

const createServices = () => restoreSnapshot(survey.snapshot);

async function addPhoto(store, services) {
  await addPickedPhotos(store, {
    imageResizer: services.imageResizer,
    openingId: survey.openingId,
    files: await pickPhotos(services),
  });
}

async function addPlan(store, {documentPicker}) {
  documentPicker.queueResult(PLAN_DOCUMENT);
  await addAttachment(store, {
    documentPicker,
    openingId: survey.openingId,
    pickedDocument: await documentPicker.pickDocument({kind: 'attachment'}),
  });
}

function saveSet(store, target) {
  const {projectId, windowSet: loadedSet} = survey;
  const values = SET_VALUES;
  return saveWindowSet(store, {projectId, loadedSet, values, ...target});
}

const OPERATIONS = {
  'new project': store =>
    createProject(store, {name: 'Annex', context: 'new', units: 'cm'}),
  'project details': store =>
    updateProject(store, survey.projectId, {gapSide: 20}),
  status: store => changeProjectStatus(store, survey.projectId, 'active'),
  'share time': store => markProjectShared(store, survey.projectId, '1/1/1'),
  reading: store => updateOpening(store, survey.openingId, {wMid: 1198}),
  'new opening': store => createOpening(store, survey.projectId, NEW_OPENING),
  duplicate: store => duplicateOpening(store, survey.openingId),
  reorder: store =>
    reorderOpenings(store, survey.projectId, [...survey.openingIds].reverse()),
  set: store => saveSet(store, {openingId: survey.openingId}),
  'set moved to a new opening': store =>
    saveSet(store, {newOpening: NEW_OPENING}),
  photo: addPhoto,
  caption: store => updatePhoto(store, survey.photoId, {caption: 'Sill'}),
  attachment: addPlan,
  settings: store => updateSettings(store, {gapSideNew: 12}),
  'sync turned on': store => setSyncEnabled(store, true),
  logo: saveLogo,
  'logo removal': store => saveCompanyProfile(store, {logoPath: null}),
  'photo deletion': store => deletePhoto(store, survey.photoId),
  'attachment deletion': store => deleteAttachment(store, survey.attachmentId),
  'set deletion': store => deleteWindowSet(store, survey.openingId),
  'opening deletion': store => deleteOpening(store, survey.openingId),
  'project deletion': store => deleteProject(store, survey.projectId),
};

for (const [name, run] of Object.entries(OPERATIONS)) {
  testEachFault(name, {createServices, run});
}

testEachFault('size settings applied to projects', {
  async createServices() {
    const {store, services} = await createTestStore(await createServices());
    await updateSettings(store, {gapSideRepl: 25});
    return services;
  },
  run: applySizeSettings,
});

test('a subscriber that throws does not remove the files of a stored photo', async () => {
  const {store, services} = await createTestStore(await createServices());
  const before = await readStoredData(services);
  store.subscribe(changes => {
    if (changes.length > 0) {
      throw new Error('The subscriber failed');
    }
  });

  await expect(addPhoto(store, services)).rejects.toThrow('subscriber');

  const {files} = await readStoredData(services);
  expect(Object.keys(files)).toHaveLength(Object.keys(before.files).length + 2);
});
