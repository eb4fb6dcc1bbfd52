import {useContext} from 'react';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {useTranslation} from 'hooks/useTranslation';
import {describeError} from 'localization/describeError';
import {useStyles} from './styles';
import {ViewerContext} from './ViewerContext';

/** A card with Cancel and one main button, which becomes Retry after a failure. */
export function ViewerPanel({
  submitLabel,
  submitVariant,
  onSubmit,
  children,
  ...viewProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {panel, cancelPanel} = useContext(ViewerContext);
  return (
    <View style={styles.panelMargin}>
      <View {...viewProps} style={styles.panel}>
        {children}
        {panel.error && (
          <Notice tone="error" detail={describeError(t, panel.error)} />
        )}
        <View style={styles.panelButtons}>
          <Button
            isCompact
            variant="secondary"
            label={t('common.cancel')}
            onPress={cancelPanel}
            style={styles.panelButton}
          />
          <Button
            isCompact
            variant={submitVariant}
            label={panel.error ? t('common.retry') : submitLabel}
            onPress={onSubmit}
            style={styles.panelButton}
          />
        </View>
      </View>
    </View>
  );
}
