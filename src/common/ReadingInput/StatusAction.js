import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {InlineAction} from 'common/Button/InlineAction';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {useReadingState} from './useReadingController';

const REFUSAL_COUNT_FOR_HELP = 2;

function selectAction({message, refusalCount, history}) {
  if (message?.centimetreValueMm) {
    return 'readAsCentimetres';
  }
  // Undo beside a refusal would remove the previous, valid reading.
  if (message?.type === 'refused') {
    return refusalCount >= REFUSAL_COUNT_FOR_HELP ? 'help' : null;
  }
  return history.length > 0 ? 'undo' : null;
}

/** The one button beside the status text. */
export const StatusAction = memo(function StatusAction({controller}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const action = useReadingState(controller, selectAction);
  if (!action) {
    return null;
  }
  const buttonProps = {
    readAsCentimetres: {
      label: t('readingInput.readAsCentimetres'),
      onPress: controller.readAsCentimetres,
    },
    help: {
      label: t('readingInput.help'),
      onPress: () => navigation.navigate(ROUTES.LaserHelp),
    },
    undo: {label: t('common.undo'), icon: 'undo-2', onPress: controller.undo},
  }[action];
  return <InlineAction {...buttonProps} />;
});
