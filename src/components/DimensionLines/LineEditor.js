import {useWindowDimensions, View} from 'react-native';
import {Notice} from 'common/Notice/Notice';
import {isReadOnly} from 'domain/statusTransitions';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeDimensionLine} from 'localization/describeDimensionLine';
import {describeError} from 'localization/describeError';
import {LabelSheet} from './LabelSheet';
import {LineCanvas} from './LineCanvas';
import {LinePanel} from './LinePanel';
import {useStyles} from './styles';
import {useLineEditor} from './useLineEditor';

export function LineEditor({photo, uri, opening, project}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const editor = useLineEditor(photo);
  const {formatLengthWithUnit: formatLength} = useLengthFormat(project.units);
  const isClosed = isReadOnly(project);
  const describeLine = line =>
    describeDimensionLine(t, line, {readings: opening, formatLength});

  return (
    <View style={[styles.fill, isLandscape && styles.landscape]}>
      <View style={styles.fill}>
        <LineCanvas
          photo={photo}
          uri={uri}
          editor={editor}
          describeLine={describeLine}
          isReadOnly={isClosed}
        />
        {editor.error && (
          <Notice
            tone="error"
            title={t('dimensionLines.notSaved')}
            detail={describeError(t, editor.error)}
            actionLabel={t('common.retry')}
            onAction={editor.retrySave}
            style={styles.failure}
          />
        )}
      </View>
      <LinePanel
        isBeside={isLandscape}
        editor={editor}
        describeLine={describeLine}
        isReadOnly={isClosed}
      />
      <LabelSheet
        line={editor.labelledLine}
        opening={opening}
        formatLength={formatLength}
        onChange={editor.setLabel}
        onClose={editor.closeLabelSheet}
      />
    </View>
  );
}
