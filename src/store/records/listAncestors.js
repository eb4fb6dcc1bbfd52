/** Returns `{type, id}` of the record's project, then of its opening. */
export function listAncestors({type, projectId, openingId}) {
  if (type === 'project') {
    return [];
  }
  const project = {type: 'project', id: projectId};
  return type === 'opening' || type === 'openingOrder'
    ? [project]
    : [project, {type: 'opening', id: openingId}];
}

/** Returns `{type, id}` of the record's parent, or null for a project. */
export function getParent(record) {
  return listAncestors(record).pop() ?? null;
}
