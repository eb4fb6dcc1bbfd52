import {useNavigation} from '@react-navigation/native';
import {memo, useEffect, useRef, useState} from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {IconButton} from 'common/IconButton/IconButton';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {DeleteAction} from './DeleteAction';
import {ProjectCard} from './ProjectCard';
import {useStyles} from './styles';

/** Takes the project's fields as props, so that memo skips an unchanged card. */
export const SwipeableProjectCard = memo(function SwipeableProjectCard({
  onOpenMenu,
  onDelete,
  ...project
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const swipeableRef = useRef(null);
  const [swipedId, setSwipedId] = useState(null);
  const isSwiped = swipedId !== null;

  // The list reuses a card for another project, which must not inherit the swipe.
  useEffect(() => {
    if (isSwiped && swipedId !== project.id) {
      swipeableRef.current.close();
    }
  }, [isSwiped, project.id, swipedId]);

  // The touch that ends a swipe, or closes it again, is not a press on the card.
  function openProject() {
    if (!isSwiped) {
      navigation.navigate(ROUTES.ProjectDetail, {projectId: project.id});
    }
  }

  function openMenu() {
    if (!isSwiped) {
      onOpenMenu(project);
    }
  }

  function requestDeletion() {
    swipeableRef.current.close();
    return onDelete(project);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedId(project.id)}
      onSwipeableClose={() => setSwipedId(null)}
      renderRightActions={() => (
        <DeleteAction
          isRevealed={swipedId === project.id}
          onPress={requestDeletion}
        />
      )}
      containerStyle={styles.swipeable}
      childrenContainerStyle={styles.swipeable}>
      <ProjectCard
        project={project}

        onPress={openProject}
      />
      <IconButton
        icon="ellipsis"
        size={20}
        color="textMuted"
        label={t('common.moreActions')}
        accessibilityHint={project.name}
        onPress={openMenu}
        style={styles.menuButton}
      />
    </Swipeable>
  );
});
