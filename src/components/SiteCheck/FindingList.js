import {useMemo} from 'react';
import {SectionList, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from 'common/Notice/Notice';
import {useTranslation} from 'hooks/useTranslation';
import {spacing} from 'theme/metrics';
import {buildSections} from './buildSections';
import {FindingCard} from './FindingCard';
import {NoFindings} from './NoFindings';
import {SectionTitle} from './SectionTitle';
import {useStyles} from './styles';

// A card with two findings.
const TYPICAL_CARD_HEIGHT = 210;

export function FindingList({project, openings}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const sections = useMemo(
    () => buildSections(project, openings),
    [project, openings],
  );
  const hasOnlyHints = sections[0]?.key === 'hints';

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({section}) => <SectionTitle section={section} />}
      renderItem={({item, section}) => (
        <FindingCard
          opening={item.opening}
          findings={item.findings}
          isHint={section.key === 'hints'}
          units={project.units}
        />
      )}
      ListHeaderComponent={
        hasOnlyHints ? (
          <Notice
            tone="success"
            title={t('siteCheck.noWarnings.title')}
            detail={t('siteCheck.noWarnings.detail')}
          />
        ) : null
      }
      ListEmptyComponent={<NoFindings openingCount={openings.length} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={Math.ceil(height / TYPICAL_CARD_HEIGHT)}
      windowSize={5}
      contentContainerStyle={[
        styles.column,
        styles.content,
        {paddingBottom: bottom + spacing.lg},
      ]}
    />
  );
}
