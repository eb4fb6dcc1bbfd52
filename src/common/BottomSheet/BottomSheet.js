import {Overlay} from 'common/Overlay/Overlay';
import {SheetPanel} from './SheetPanel';

/**
 * `children` render in a portal: they mount when the sheet opens, and they see
 * the app's contexts but not those of the screen.
 */
export function BottomSheet({isVisible, onClose, ...panelProps}) {
  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      <SheetPanel onClose={onClose} {...panelProps} />
    </Overlay>
  );
}
