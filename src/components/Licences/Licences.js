import {useState} from 'react';
// Written by scripts/generateLicences.mjs.
import licences from 'assets/licences.json';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {AfterFirstFrame, FirstFrame} from 'common/FirstFrame/FirstFrame';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {Header} from 'common/Header/Header';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {Screen} from 'common/Screen/Screen';
import {Body, Caption} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';

const INITIAL_ROW_COUNT = 11;

export function Licences() {
  const {t} = useTranslation();
  const [openEntry, setOpenEntry] = useState(null);

  const renderRow = entry => (
    <ListRow
      key={entry.name}
      title={entry.name}
      detail={entry.licence}
      onPress={() => setOpenEntry(entry)}
    />
  );

  return (
    <Screen>
      <Header title={t('licences.title')} />
      <FormScrollView hasBottomInset>
        <Body color="textMuted">{t('licences.introduction')}</Body>
        <ListGroup>
          {licences.slice(0, INITIAL_ROW_COUNT).map(renderRow)}
          <FirstFrame>
            <AfterFirstFrame>
              {licences.slice(INITIAL_ROW_COUNT).map(renderRow)}
            </AfterFirstFrame>
          </FirstFrame>
        </ListGroup>
      </FormScrollView>
      <BottomSheet
        isVisible={openEntry !== null}
        title={openEntry?.name}
        subtitle={openEntry?.licence}
        onClose={() => setOpenEntry(null)}>
        <Caption selectable color="text">
          {openEntry?.paragraphs?.join('\n\n') ?? t('licences.noText')}
        </Caption>
      </BottomSheet>
    </Screen>
  );
}
