import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomBar} from 'common/BottomBar/BottomBar';
import {Button} from 'common/Button/Button';
import {Notice} from 'common/Notice/Notice';
import {ReadingDock} from 'common/ReadingInput/ReadingDock';
import {useIsKeypadVisible} from 'common/ReadingInput/useReadingController';
import {useTranslation} from 'hooks/useTranslation';
import {describeError} from 'localization/describeError';
import {spacing} from 'theme/metrics';
import {useStyles} from './styles';

/** The bar's height, plus room for the focused field's error message. */
export const SAVE_BAR_CLEARANCE = 124;

/**
 * Stays above the system keyboard, and gives way to the keypad. After a failed
 * write, Save becomes Retry.
 */
export function SaveBar({
  controller,
  error,
  willSizesChange,
  isSaving,
  isDisabled,
  onSave,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const isKeypadVisible = useIsKeypadVisible(controller);
  // The keyboard covers the home indicator, so the bar drops that inset.
  const offset = {opened: Math.max(0, bottom - spacing.md)};

  return (
    <KeyboardStickyView offset={offset}>
      <ReadingDock controller={controller}>
        {!isKeypadVisible && (
          <BottomBar style={styles.saveBar}>
            {error && (
              <Notice
                tone="error"
                title={t('projectForm.notSaved')}
                detail={describeError(t, error)}
              />
            )}
            {willSizesChange && !error && (
              <Notice tone="warning" title={t('projectForm.sizesWillChange')} />
            )}
            <Button
              label={error ? t('common.retry') : t('common.save')}
              isBusy={isSaving}
              isDisabled={isDisabled}
              onPress={onSave}
            />
          </BottomBar>
        )}
      </ReadingDock>
    </KeyboardStickyView>
  );
}
