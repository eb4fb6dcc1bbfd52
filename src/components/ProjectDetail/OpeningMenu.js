import {ActionSheet} from 'common/ActionSheet/ActionSheet';
import {useTranslation} from 'hooks/useTranslation';
import {describeOpening} from 'localization/describeOpening';
import {useOpeningCommands} from './useOpeningCommands';

/** Open while `openingId` is one of `openings`. */
export function OpeningMenu({openings, openingId, onMove, onClose}) {
  const {t} = useTranslation();
  const {duplicate, requestDeletion} = useOpeningCommands();
  const index = openings.findIndex(({id}) => id === openingId);
  const opening = openings[index];

  const actions = opening && [
    {
      icon: 'copy',
      label: t('openingRow.duplicate'),
      detail: t('openingRow.duplicateDetail'),
      onPress: () => duplicate(opening),
    },
    index > 0 && {
      icon: 'arrow-up',
      label: t('openingRow.moveUp'),
      onPress: () => onMove(index, index - 1),
    },
    index < openings.length - 1 && {
      icon: 'arrow-down',
      label: t('openingRow.moveDown'),
      onPress: () => onMove(index, index + 1),
    },
    {
      icon: 'trash',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => requestDeletion(opening),
    },
  ];
  return (
    <ActionSheet
      isVisible={Boolean(opening)}
      title={opening?.label}
      subtitle={opening && describeOpening(t, opening)}
      actions={actions ?? []}
      onClose={onClose}
    />
  );
}
