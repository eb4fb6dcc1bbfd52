import {useRef, useState} from 'react';
import {useReadingController} from 'common/ReadingInput/useReadingController';
import {THRESHOLD_RULES} from 'common/SizeRulesFields/ruleGroups';
import {showErrorToast} from 'common/Toast/showToast';
import {useSettings} from 'hooks/useSettings';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {updateSettings} from 'store/settings/commands';
import {hasSameSizeSettings, SIZE_SETTING_FIELDS} from './sizeSettingFields';

/**
 * The clearances and thresholds. Each change is stored at once. This visit's
 * edits are shown over the stored values, so a failed write keeps them.
 */
export function useSizeSettings() {
  const {t} = useTranslation();
  const store = useStore();
  const settings = useSettings();
  const [initialSettings] = useState(settings);
  const [edits, setEdits] = useState({});
  // The reading controller reads a value back before React has rendered it.
  const editsRef = useRef(edits);
  const getValues = () => ({...settings, ...editsRef.current});

  /** Resolves to whether the edits are stored. */
  async function saveEdits() {
    try {
      await updateSettings(store, editsRef.current);
      return true;
    } catch (error) {
      showErrorToast(error, {onRetry: saveEdits});
      return false;
    }
  }

  function changeValues(values) {
    editsRef.current = {...editsRef.current, ...values};
    setEdits(editsRef.current);
    return saveEdits();
  }

  // A clearance's name includes its context, because each one appears twice.
  const getLabel = field =>
    THRESHOLD_RULES.includes(field)
      ? t(`sizeRules.${field}`)
      : t(`settings.sizeRules.names.${field}`);

  const controller = useReadingController({
    fields: SIZE_SETTING_FIELDS,
    getKind: () => 'sizeRule',
    getValue: field => getValues()[field],
    getLabel,
    onCommit: (field, valueMm) => changeValues({[field]: valueMm}),
  });

  return {
    controller,
    values: {...settings, ...edits},
    getLabel,
    changeValues,
    saveEdits,
    hasChanged: () => !hasSameSizeSettings(getValues(), initialSettings),
  };
}
