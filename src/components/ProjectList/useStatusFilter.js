import {STATUSES} from 'domain/enums';
import {usePreference} from 'hooks/usePreference';

export const ALL_STATUSES = 'all';
export const STATUS_FILTERS = [ALL_STATUSES, ...STATUSES];

/** Returns `[statusFilter, setStatusFilter]`, remembered between launches. */
export function useStatusFilter() {
  return usePreference('projectStatusFilter', ALL_STATUSES);
}

export function filterByStatus(projects, statusFilter) {
  return statusFilter === ALL_STATUSES
    ? projects
    : projects.filter(project => project.status === statusFilter);
}
