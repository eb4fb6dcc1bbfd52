import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ActionSheet} from 'common/ActionSheet/ActionSheet';
import {Button} from 'common/Button/Button';
import {Header} from 'common/Header/Header';
import {IconButton} from 'common/IconButton/IconButton';
import {isReadOnly} from 'domain/statusTransitions';
import {useProjectDeletion} from 'hooks/useProjectDeletion';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';

export function ProjectHeader({project, isNameShown, onChangeStatus}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useProjectDeletion();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isEditable = !isReadOnly(project);
  const params = {projectId: project.id};

  const actions = [
    {
      icon: 'clipboard-check',
      label: t('siteCheck.title'),
      onPress: () => navigation.navigate(ROUTES.SiteCheck, params),
    },
    isEditable && {
      icon: 'lock',
      label: t('projectDetail.close'),
      onPress: () => onChangeStatus('closed'),
    },
    {
      icon: 'trash',
      label: t('projectDeletion.action'),
      isDestructive: true,
      onPress: () => requestDeletion(project, () => navigation.popToTop()),
    },
  ];

  return (
    <>
      <Header title={isNameShown ? project.name : null}>
        {isEditable && (
          <Button
            variant="text"
            label={t('common.edit')}
            onPress={() => navigation.navigate(ROUTES.ProjectForm, params)}
          />
        )}
        <IconButton
          icon="ellipsis"
          label={t('common.moreActions')}
          onPress={() => setIsMenuOpen(true)}
        />
      </Header>
      <ActionSheet
        isVisible={isMenuOpen}
        title={project.name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
