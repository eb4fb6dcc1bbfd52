import {ChipGroup} from 'common/Chip/ChipGroup';
import {useTranslation} from 'hooks/useTranslation';
import {ALL_STATUSES, STATUS_FILTERS, filterByStatus} from './useStatusFilter';

export function StatusFilter({projects, value, onChange}) {
  const {t} = useTranslation();
  const options = STATUS_FILTERS.map(filter => ({
    value: filter,
    label: t('projectList.filterOption', {
      status:
        filter === ALL_STATUSES
          ? t('projectList.all')
          : t(`statuses.${filter}`),
      total: filterByStatus(projects, filter).length,
    }),
  }));
  return (
    <ChipGroup
      isScrollable
      label={t('projectList.filter')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
