import {useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {Screen} from 'common/Screen/Screen';
import {SidePanel} from 'common/SidePanel/SidePanel';
import {ActionBar} from './ActionBar';
import {OpeningList} from './OpeningList';
import {ProjectHeader} from './ProjectHeader';
import {ProjectIntro} from './ProjectIntro';
import {ProjectSummary} from './ProjectSummary';
import {useStyles} from './styles';
import {useStatusChange} from './useStatusChange';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 960;
// The scroll offset at which the large project name has left the screen.
const NAME_SCROLL_OFFSET = 40;

export function ProjectOverview({project, openings, contentRevision}) {
  const styles = useStyles();
  const hasSidePanel =
    useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const [isScrolled, setIsScrolled] = useState(false);
  const warnedOpenings = openings.filter(
    opening => opening.evaluation.warnings.length > 0,
  );
  const changeStatus = useStatusChange(project, warnedOpenings.length);

  const summary = (
    <ProjectSummary project={project} onClose={() => changeStatus('closed')} />
  );
  return (
    <View style={styles.columns}>
      <Screen>
        <ProjectHeader
          project={project}
          isNameShown={isScrolled}
          onChangeStatus={changeStatus}
        />
        <OpeningList
          project={project}
          openings={openings}
          header={
            <ProjectIntro
              project={project}
              contentRevision={contentRevision}
              openingCount={openings.length}
              warnedOpenings={warnedOpenings}
              onChangeStatus={changeStatus}
            />
          }
          footer={
            hasSidePanel ? null : (
              <View style={styles.listFooter}>{summary}</View>
            )
          }
          isScrolled={isScrolled}
          onScroll={offset => setIsScrolled(offset > NAME_SCROLL_OFFSET)}
        />
        <ActionBar
          project={project}
          openingCount={openings.length}
          onReopen={() => changeStatus('active')}
        />
      </Screen>
      {hasSidePanel && <SidePanel>{summary}</SidePanel>}
    </View>
  );
}
