import {View} from 'react-native';
import {Card} from 'common/Card/Card';
import {OperationPicker} from 'common/OperationPicker/OperationPicker';
import {ReadingField} from 'common/ReadingInput/ReadingField';
import {ReadingSink} from 'common/ReadingInput/ReadingSink';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {FieldError} from 'common/TextField/FieldError';
import {hasElementSize} from 'domain/drawing/layOutSet';
import {ELEMENT_KINDS} from 'domain/enums';
import {useTranslation} from 'hooks/useTranslation';
import {ElementActions} from './ElementActions';
import {useStyles} from './styles';
import {ELEMENT_FIELDS} from './useSetElements';

/** The kind, sizes and operation of the selected element. */
export function ElementCard({editor, units, showsErrors, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {controller, elements, selectedIndex} = editor;
  const element = elements[selectedIndex];
  return (
    <Card style={styles.elementCard}>
      <SegmentedControl
        label={t('setEditor.kind')}
        options={ELEMENT_KINDS.map(kind => ({
          value: kind,
          label: t(`elementKinds.${kind}`),
        }))}
        value={element.kind}
        onChange={editor.changeKind}
        isDisabled={isReadOnly}
      />
      {/* Above the fields, where the keypad cannot cover it. */}
      {showsErrors && !hasElementSize(element) && (
        <FieldError
          message={t('setEditor.sizeMissing', {number: selectedIndex + 1})}
        />
      )}
      <View>
        <View style={styles.fieldRow}>
          {ELEMENT_FIELDS.map(name => (
            <ReadingField
              key={name}
              controller={controller}
              field={name}
              label={t(`setEditor.fieldLabels.${name}`)}
              accessibleName={t(`setEditor.fieldNames.${name}`)}
              valueMm={element[name]}
              units={units}
              tone={showsErrors && element[name] === null ? 'error' : undefined}
              isReadOnly={isReadOnly}
              style={
                name === 'bottomOffset' ? styles.offsetField : styles.sizeField
              }
            />
          ))}
        </View>
        {!isReadOnly && <ReadingSink controller={controller} />}
      </View>
      {!isReadOnly && elements.length > 1 && <ElementActions editor={editor} />}
      {element.kind !== 'fixed' && (
        <OperationPicker
          value={element}
          onChange={editor.changeOperation}
          isReadOnly={isReadOnly}
        />
      )}
    </Card>
  );
}
