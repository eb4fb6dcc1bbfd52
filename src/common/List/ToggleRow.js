import {Toggle} from 'common/Toggle/Toggle';
import {RowContent} from './RowContent';
import {useStyles} from './styles';

export function ToggleRow({icon, title, detail, detailColor, ...toggleProps}) {
  const styles = useStyles();
  return (
    <Toggle
      label={title}
      accessibilityHint={detail}
      {...toggleProps}
      style={styles.row}>
      <RowContent
        icon={icon}
        title={title}
        detail={detail}
        detailColor={detailColor}
      />
    </Toggle>
  );
}
