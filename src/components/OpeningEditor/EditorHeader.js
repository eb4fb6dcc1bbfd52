import {useWatch} from 'react-hook-form';
import {Button} from 'common/Button/Button';
import {Header} from 'common/Header/Header';
import {IconButton} from 'common/IconButton/IconButton';
import {useIsKeypadVisible} from 'common/ReadingInput/useReadingController';
import {useIsTablet} from 'hooks/useIsTablet';
import {useTranslation} from 'hooks/useTranslation';
import {describeOpening} from 'localization/describeOpening';

export function EditorHeader({control, controller, exits, onTitlePress}) {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  const isKeypadVisible = useIsKeypadVisible(controller);
  const [label, type, room, floor] = useWatch({
    control,
    name: ['label', 'type', 'room', 'floor'],
  });
  return (
    <Header
      title={label}
      subtitle={describeOpening(t, {type, room, floor})}
      titleHint={t('opening.editDetails')}
      onTitlePress={onTitlePress}
      onBack={exits.goBack}>
      {/* On a phone, the keypad takes the space of the full button. */}
      {isKeypadVisible && !isTablet && (
        <IconButton
          icon="plus"
          color="accentText"
          label={t('opening.nextOpening')}
          onPress={exits.startNextOpening}
        />
      )}
      <Button variant="text" label={t('common.done')} onPress={exits.finish} />
    </Header>
  );
}
