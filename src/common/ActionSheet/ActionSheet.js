import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';

/** A menu that closes before it runs the chosen action. Falsy `actions` are skipped. */
export function ActionSheet({actions, onClose, ...sheetProps}) {
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {actions.filter(Boolean).map(({label, onPress, ...rowProps}) => (
          <ListRow
            key={label}
            title={label}
            trailing={null}
            {...rowProps}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
