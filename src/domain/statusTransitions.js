const NEXT_STATUS = {draft: 'active', active: 'closed', closed: 'active'};

export function canChangeStatus(currentStatus, newStatus) {
  return NEXT_STATUS[currentStatus] === newStatus;
}

export function isReadOnly(project) {
  return project.status === 'closed';
}
