import {getEditableProject} from '../projects/queries';
import {createSave} from '../records/changes';

export function reorderOpenings(store, projectId, openingIds) {
  return store.writeChanges(async () => {
    await getEditableProject(store, projectId);
    return {
      changes: [createSave('openingOrder', {projectId, openingIds}, projectId)],
    };
  });
}
