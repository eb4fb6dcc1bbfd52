import {useContext} from 'react';
import {FormTextField} from 'common/TextField/FormTextField';
import {useTranslation} from 'hooks/useTranslation';
import {ViewerContext} from './ViewerContext';
import {ViewerPanel} from './ViewerPanel';

export function CaptionPanel() {
  const {t} = useTranslation();
  const {captionControl, saveCaption} = useContext(ViewerContext);
  return (
    <ViewerPanel submitLabel={t('common.save')} onSubmit={saveCaption}>
      <FormTextField
        autoFocus
        control={captionControl}
        name="caption"
        label={t('photos.caption')}
        placeholder={t('photos.captionPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={saveCaption}
      />
    </ViewerPanel>
  );
}
