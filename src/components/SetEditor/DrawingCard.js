import {Card} from 'common/Card/Card';
import {useIsKeypadVisible} from 'common/ReadingInput/useReadingController';
import {SetDrawing} from './SetDrawing';
import {useStyles} from './styles';

const FULL_HEIGHT = 240;
// Keeps the whole drawing in view between the header and the active field.
const HEIGHT_ABOVE_KEYPAD = 145;

export function DrawingCard({editor, frame, units}) {
  const styles = useStyles();
  const isKeypadVisible = useIsKeypadVisible(editor.controller);
  return (
    <Card style={styles.drawingCard}>
      <SetDrawing
        editor={editor}
        frame={frame}
        units={units}
        height={isKeypadVisible ? HEIGHT_ABOVE_KEYPAD : FULL_HEIGHT}
      />
    </Card>
  );
}
