import {View} from 'react-native';
import {Card} from 'common/Card/Card';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {BodyStrong, Caption} from 'common/Text/Text';
import {describeContents} from 'exports/describeContents';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function ConflictRow({conflict, isAccepted, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name, idUsage} = conflict;
  const acceptKey = idUsage === 'existing' ? 'keepBoth' : 'restore';
  return (
    <Card style={styles.conflict}>
      <View>
        <BodyStrong numberOfLines={2}>{name}</BodyStrong>
        <Caption color="warningText">
          {t(`importSheet.conflicts.${idUsage}`)}
        </Caption>
        <Caption>{describeContents(t, conflict)}</Caption>
      </View>
      <SegmentedControl
        label={name}
        value={isAccepted}
        onChange={onChange}
        options={[
          {value: false, label: t('importSheet.conflicts.skip')},
          {value: true, label: t(`importSheet.conflicts.${acceptKey}`)},
        ]}
      />
    </Card>
  );
}
