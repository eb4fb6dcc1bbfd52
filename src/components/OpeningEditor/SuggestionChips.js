import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ChipGroup} from 'common/Chip/ChipGroup';
import {useTranslation} from 'hooks/useTranslation';

const MAX_PROJECT_VALUE_COUNT = 12;

/**
 * Offers the project's own values for `name`, latest first, then common ones,
 * because iOS hides its keyboard while the meter is connected.
 */
export function SuggestionChips({
  control,
  actions,
  name,
  siblings,
  commonValues,
}) {
  const {t} = useTranslation();
  const currentValue = useWatch({control, name});
  // Leads the row, so that the selected chip starts in view and no tap reorders it.
  const [initialValue] = useState(currentValue);
  const projectValues = new Set(
    siblings
      .map(sibling => sibling[name])
      .filter(Boolean)
      .reverse(),
  );
  const values = new Set([
    ...(initialValue ? [initialValue] : []),
    ...[...projectValues].slice(0, MAX_PROJECT_VALUE_COUNT),
    ...commonValues,
  ]);
  return (
    <ChipGroup
      isScrollable
      label={t(`opening.${name}Suggestions`)}
      options={[...values].map(value => ({value, label: value}))}
      value={currentValue}
      onChange={value => {
        actions.changeValues({[name]: value === currentValue ? '' : value});
      }}
    />
  );
}
