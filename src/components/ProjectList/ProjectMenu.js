import {useNavigation} from '@react-navigation/native';
import {ActionSheet} from 'common/ActionSheet/ActionSheet';
import {isReadOnly} from 'domain/statusTransitions';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';

/** Open while `project` is not null. */
export function ProjectMenu({project, onDelete, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const actions = project && [
    !isReadOnly(project) && {
      icon: 'pencil',
      label: t('common.edit'),
      onPress: () =>
        navigation.navigate(ROUTES.ProjectForm, {projectId: project.id}),
    },
    {
      icon: 'trash',
      label: t('projectDeletion.action'),
      isDestructive: true,
      onPress: () => onDelete(project),
    },
  ];
  return (
    <ActionSheet
      isVisible={project !== null}
      title={project?.name}
      actions={actions ?? []}
      onClose={onClose}
    />
  );
}
