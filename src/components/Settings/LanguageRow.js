import {useState} from 'react';
import {ChoiceSheet} from 'common/ChoiceSheet/ChoiceSheet';
import {ListRow} from 'common/List/ListRow';
import {getLanguage, LANGUAGES} from 'localization/languages';

const LANGUAGE_OPTIONS = LANGUAGES.map(({code, name}) => ({
  value: code,
  label: name,
}));

/** A `value` of null means automatic, which currently gives `automaticCode`. */
export function LanguageRow({
  icon,
  title,
  value,
  automaticLabel,
  automaticCode,
  onChange,
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const automaticOption = {
    value: null,
    label: automaticLabel,
    detail: getLanguage(automaticCode).name,
  };
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={getLanguage(value ?? automaticCode).name}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={title}
        options={[automaticOption, ...LANGUAGE_OPTIONS]}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
