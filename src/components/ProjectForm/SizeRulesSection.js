import {useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {
  CLEARANCE_RULES,
  THRESHOLD_RULES,
} from 'common/SizeRulesFields/ruleGroups';
import {SizeRulesFields} from 'common/SizeRulesFields/SizeRulesFields';
import {
  SIZE_RULE_FIELDS,
  getSizeRules,
  hasSameSizeRules,
} from 'domain/sizeRules';
import {useSettings} from 'hooks/useSettings';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** Calls `onExpanded(view)` once its fields are laid out, for the form to scroll there. */
export function SizeRulesSection({
  control,
  sizeRuleInput,
  isReadOnly,
  onExpanded,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const sectionRef = useRef(null);
  const isScrollPendingRef = useRef(false);
  const settings = useSettings();
  const context = useWatch({control, name: 'context'});
  const [isExpanded, setIsExpanded] = useState(false);
  const {controller, values, getLabel, loadDefaults} = sizeRuleInput;
  const isDefault = hasSameSizeRules(values, getSizeRules(settings, context));
  const fieldProps = {controller, values, getLabel, isReadOnly};

  function toggleSection() {
    if (controller.commitPending()) {
      controller.hideKeypad();
      isScrollPendingRef.current = !isExpanded;
      setIsExpanded(!isExpanded);
    }
  }

  function handleFieldsLayout() {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      onExpanded(sectionRef.current);
    }
  }

  return (
    <View ref={sectionRef} style={styles.section}>
      <ListGroup>
        <ListRow
          icon="ruler"
          title={t('projectForm.sizeRules')}
          detail={
            isDefault
              ? t('projectForm.defaultSizeRules')
              : t('projectForm.ownSizeRules')
          }
          aria-expanded={isExpanded}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textMuted"
            />
          }
          onPress={toggleSection}
        />
      </ListGroup>
      {isExpanded && (
        <View onLayout={handleFieldsLayout} style={styles.section}>
          <SizeRulesFields
            {...fieldProps}
            title={t('sizeRules.clearances')}
            rules={CLEARANCE_RULES}
          />
          <SizeRulesFields
            {...fieldProps}
            title={t('sizeRules.thresholds')}
            rules={THRESHOLD_RULES}
          />
        </View>
      )}
      {isExpanded && !isDefault && !isReadOnly && (
        <Button
          variant="text"
          icon="rotate-ccw"
          label={t('projectForm.resetSizeRules')}
          onPress={() => loadDefaults(SIZE_RULE_FIELDS)}
        />
      )}
    </View>
  );
}
