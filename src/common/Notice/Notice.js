import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {Caption, ControlText} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {attachUnits} from 'localization/attachUnits';
import {useTintStyles} from 'theme/tones';
import {useTheme} from 'theme/useTheme';
import {styles} from './styles';

const TONE_ICONS = {
  accent: 'info',
  success: 'check',
  warning: 'triangle-alert',
  error: 'circle-alert',
  info: 'info',
  neutral: 'info',
};

/** Takes either `onPress` for the whole notice or `actionLabel` with `onAction`. */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  detail,
  actionLabel,
  onAction,
  onPress,
  isAnnounced = true,
  style,
}) {
  const {colors} = useTheme();
  const tintStyles = useTintStyles();
  useAnnouncement(
    isAnnounced ? [title, detail].filter(Boolean).join('\n') : null,
  );

  const color = `${tone}Text`;
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? {onPress}
    : {role: tone === 'error' ? 'alert' : 'status'};
  return (
    <Container
      {...containerProps}
      style={[styles.notice, tintStyles[tone], style]}>
      <View style={styles.content}>
        <View style={styles.message}>
          <Icon name={icon} color={color} />
          <View style={styles.texts}>
            {Boolean(title) && (
              <ControlText color={color} style={styles.title}>
                {attachUnits(title)}
              </ControlText>
            )}
            {Boolean(detail) && (
              <Caption color={color}>{attachUnits(detail)}</Caption>
            )}
          </View>
        </View>
        {Boolean(actionLabel) && (
          <Button
            isCompact
            variant="text"
            color={color}
            label={actionLabel}
            onPress={onAction}
            style={[styles.action, {borderColor: colors[color]}]}
          />
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Container>
  );
}
