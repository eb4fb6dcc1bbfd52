import {createOpening} from 'store/openings/commands';
import {changeProjectStatus, createProject} from 'store/projects/commands';
import {createTestStore} from '../support/createTestStore';

export const PROJECT_VALUES = {
  name: 'Flat 4B',
  context: 'replacement',
  units: 'mm',
};
export const OPENING_VALUES = {label: 'W1', type: 'window', wTop: 1200};
export const SET_VALUES = {
  name: 'Balcony set',
  elements: [
    {kind: 'fixed', width: 800, height: 1400},
    {kind: 'door', width: 900, height: 2100},
  ],
};

/** Resolves to a store with one project that has one opening. */
export async function createSurvey() {
  const {store, services} = await createTestStore();
  const projectId = await createProject(store, PROJECT_VALUES);
  const openingId = await createOpening(store, projectId, OPENING_VALUES);
  return {store, services, projectId, openingId};
}

export async function closeProject(store, projectId) {
  await changeProjectStatus(store, projectId, 'active');
  await changeProjectStatus(store, projectId, 'closed');
}
