import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Caption, ControlText} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {attachUnits} from 'localization/attachUnits';
import {ROUTES} from 'navigation/routes';
import {useStyles} from './styles';

const APPEARANCES = {
  error: {icon: 'circle-alert', title: 'errorText', detail: 'errorText'},
  warning: {
    icon: 'triangle-alert',
    title: 'warningText',
    detail: 'warningText',
  },
  neutral: {icon: 'info', title: 'text', detail: 'textMuted'},
};

/** Opens `field` in the opening editor. Without one, the finding is about the set. */
export function FindingRow({title, detail, tone, opening, field}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const appearance = APPEARANCES[tone];

  function openField() {
    const params = {projectId: opening.projectId, openingId: opening.id};
    if (field) {
      navigation.navigate(ROUTES.OpeningEditor, {...params, focusField: field});
    } else {
      navigation.navigate(ROUTES.SetEditor, params);
    }
  }

  return (
    <Touchable
      aria-label={`${opening.label}: ${title}. ${detail}`}
      onPress={openField}
      style={[styles.finding, styles[tone]]}>
      <Icon name={appearance.icon} color={appearance.detail} />
      <View style={styles.growing}>
        <ControlText
          color={appearance.title}
          style={tone !== 'neutral' && styles.emphasized}>
          {attachUnits(title)}
        </ControlText>
        <Caption color={appearance.detail}>{attachUnits(detail)}</Caption>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" color={appearance.detail} />
      </View>
    </Touchable>
  );
}
