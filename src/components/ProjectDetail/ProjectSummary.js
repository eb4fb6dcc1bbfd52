import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {
  CLEARANCE_RULES,
  THRESHOLD_RULES,
} from 'common/SizeRulesFields/ruleGroups';
import {Body} from 'common/Text/Text';
import {isReadOnly} from 'domain/statusTransitions';
import {useTranslation} from 'hooks/useTranslation';
import {SizeRuleTable} from './SizeRuleTable';
import {useStyles} from './styles';

/** Follows the openings, or fills the side panel of a wide window. */
export function ProjectSummary({project, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <SectionHeader isLarge title={t('projectDetail.details')} />
      {project.notes !== null && (
        <View style={styles.summarySection}>
          <SectionHeader title={t('projectDetail.notes')} />
          <Body selectable>{project.notes}</Body>
        </View>
      )}
      <SizeRuleTable
        title={t('sizeRules.clearances')}
        fields={CLEARANCE_RULES}
        project={project}
      />
      <SizeRuleTable
        title={t('sizeRules.thresholds')}
        fields={THRESHOLD_RULES}
        project={project}
      />
      {!isReadOnly(project) && (
        <Button
          variant="secondary"
          icon="lock"
          label={t('projectDetail.close')}
          onPress={onClose}
        />
      )}
    </View>
  );
}
