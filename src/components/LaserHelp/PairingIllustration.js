import {Icon} from 'common/Icon/Icon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {ToggleTrack} from 'common/Toggle/ToggleTrack';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** A sketch of the system's Bluetooth settings with the meter connected. */
export function PairingIllustration({platform}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ListGroup style={styles.settingsSketch}>
      {platform === 'ios' ? (
        <ListRow
          icon="bluetooth"
          title={t('laserHelp.pairing.bluetooth')}
          trailing={<ToggleTrack value />}
        />
      ) : (
        <ListRow icon="plus" title={t('laserHelp.pairing.pairNewDevice')} />
      )}
      <ListRow
        icon="keyboard"
        title={t('laserHelp.pairing.meterName')}
        detail={t('laserHelp.pairing.connected')}
        detailColor="successText"
        trailing={<Icon name="check" color="successText" />}
      />
    </ListGroup>
  );
}
