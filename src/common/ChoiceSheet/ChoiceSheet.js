import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Icon} from 'common/Icon/Icon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';

/** A single choice from a short list. It closes when an option is pressed. */
export function ChoiceSheet({
  title,
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}) {
  return (
    <BottomSheet title={title} onClose={onClose} {...sheetProps}>
      <ListGroup role="radiogroup" aria-label={title}>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            trailing={
              option.value === value && <Icon name="check" color="accentText" />
            }
            onPress={() => {
              onClose();
              return onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
