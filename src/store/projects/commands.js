import {AppError} from 'domain/AppError';
import {parseValues, projectSchema} from 'domain/schemas';
import {getSizeRules, hasSameSizeRules} from 'domain/sizeRules';
import {canChangeStatus} from 'domain/statusTransitions';
import {createDeletion, createSave} from '../records/changes';
import {requireRecord} from '../requireRecord';
import {getSettings} from '../settings/queries';
import {getEditableProject, getProject} from './queries';
import {projectTable} from './table';

const saveProject = project => createSave('project', project, project.id);

function editDetails(store, project, values) {
  const detailsEditedAt = Math.max(
    store.clock.getTime(),
    project.detailsEditedAt + 1,
  );
  const edited = {...project, ...values, detailsEditedAt};
  const hasSameRules =
    edited.context === project.context && hasSameSizeRules(edited, project);
  // Sync merges the size rules by their own time, so a rename never reverts them.
  return saveProject(
    hasSameRules ? edited : {...edited, sizeRulesEditedAt: detailsEditedAt},
  );
}

/** Resolves to the new id. Size rules that `values` lacks come from Settings. */
export function createProject(store, values) {
  return store.writeChanges(async () => {
    const sizeRules = getSizeRules(await getSettings(store), values.context);
    const time = store.clock.getTime();
    const project = {
      ...parseValues(projectSchema, {...sizeRules, ...values}),
      id: store.createId(),
      status: 'draft',
      createdAt: time,
      detailsEditedAt: time,
    };
    return {changes: [saveProject(project)], result: project.id};
  });
}

/** Changes the fields in `values` and keeps the others. */
export function updateProject(store, projectId, values) {
  return store.writeChanges(async () => {
    const project = await getEditableProject(store, projectId);
    const details = parseValues(projectSchema, {...project, ...values});
    const isChanged = Object.keys(details).some(
      field => details[field] !== project[field],
    );
    return isChanged ? {changes: [editDetails(store, project, details)]} : {};
  });
}

async function requireProject(store, projectId) {
  return requireRecord(
    await getProject(store, projectId),
    'project',
    projectId,
  );
}

export function changeProjectStatus(store, projectId, status) {
  return store.writeChanges(async () => {
    const project = await requireProject(store, projectId);
    if (project.status === status) {
      return {};
    }
    if (!canChangeStatus(project.status, status)) {
      throw new AppError(
        'statusChangeRefused',
        `The status cannot change from ${project.status} to ${status}`,
      );
    }
    return {changes: [saveProject({...project, status})]};
  });
}

/** `sharedRevision` is the content revision of the snapshot that was shared. */
export function markProjectShared(store, projectId, sharedRevision) {
  return store.writeChanges(async () => {
    const project = await requireProject(store, projectId);
    const sharedAt = store.clock.getTime();
    return {changes: [saveProject({...project, sharedAt, sharedRevision})]};
  });
}

export function deleteProject(store, projectId) {
  return store.writeChanges(() => createDeletion(store, 'project', projectId));
}

async function findSizeRuleUpdates(store) {
  const settings = await getSettings(store);
  const projects = await projectTable.selectRecords(
    store,
    "WHERE status != 'closed'",
  );
  return projects
    .map(project => ({
      project,
      sizeRules: getSizeRules(settings, project.context),
    }))
    .filter(({project, sizeRules}) => !hasSameSizeRules(project, sizeRules));
}

/** Counts the Draft and Active projects that applySizeSettings would change. */
export async function countProjectsWithOtherSizeRules(store) {
  return (await findSizeRuleUpdates(store)).length;
}

/** Copies the size rules in Settings to the Draft and Active projects. */
export function applySizeSettings(store) {
  return store.writeChanges(async () => ({
    changes: (await findSizeRuleUpdates(store)).map(({project, sizeRules}) =>
      editDetails(store, project, sizeRules),
    ),
  }));
}
