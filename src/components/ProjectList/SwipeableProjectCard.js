import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {IconButton} from 'common/IconButton/IconButton';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {DeleteAction} from './DeleteAction';
import {ProjectCard} from './ProjectCard';
import {DELETE_ACTION_WIDTH, useStyles} from './styles';
import {useSwipeToReveal} from './useSwipeToReveal';

/** Takes the project's fields as props, so that memo skips an unchanged card. */
export const SwipeableProjectCard = memo(function SwipeableProjectCard({
  onOpenMenu,
  onDelete,
  ...project
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {gesture, slideStyle, isRevealed, closeSwipe} = useSwipeToReveal({
    itemId: project.id,
    width: DELETE_ACTION_WIDTH,
  });

  function openProject() {
    navigation.navigate(ROUTES.ProjectDetail, {projectId: project.id});
  }

  function requestDeletion() {
    closeSwipe();
    return onDelete(project);
  }

  return (
    <View style={styles.swipeArea}>
      {isRevealed && <DeleteAction onPress={requestDeletion} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.slidingCard, slideStyle]}>
          <ProjectCard
            project={project}
            onPress={isRevealed ? closeSwipe : openProject}
          />
          <IconButton
            icon="ellipsis"
            size={20}
            color="textMuted"
            label={t('common.moreActions')}
            accessibilityHint={project.name}
            onPress={isRevealed ? closeSwipe : () => onOpenMenu(project)}
            style={styles.menuButton}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});
