import {View} from 'react-native';
import {SidePanel} from 'common/SidePanel/SidePanel';
import {Body, Label, Title} from 'common/Text/Text';
import {ValueRow} from 'common/ValueRow/ValueRow';
import {hasElementSize} from 'domain/drawing/layOutSet';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {FitNotices} from './FitNotices';
import {SetDrawing} from './SetDrawing';

const DRAWING_HEIGHT = 280;

export function SetSidePanel({editor, check, frame, units}) {
  const {t} = useTranslation();
  const {formatSize} = useLengthFormat(units);
  return (
    <SidePanel>
      <View>
        <Label>{t('sizes.setSize')}</Label>
        <Title>
          {check ? formatSize(check.size) : t('sizes.noSize')}
          {check && <Body color="textMuted"> {units}</Body>}
        </Title>
      </View>
      <SetDrawing
        editor={editor}
        frame={frame}
        units={units}
        height={DRAWING_HEIGHT}
      />
      <FitNotices check={check} />
      {frame && (
        <ValueRow
          label={t('sizes.recommendedFrame')}
          value={formatSize(frame)}
        />
      )}
      {editor.elements.map((element, index) => (
        <ValueRow
          key={index}
          label={t('setEditor.elementChip', {
            number: index + 1,
            kind: t(`elementKinds.${element.kind}`),
          })}
          value={
            hasElementSize(element) ? formatSize(element) : t('sizes.noSize')
          }
        />
      ))}
    </SidePanel>
  );
}
