import {View} from 'react-native';
import {Caption, Subtitle, Title} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {ShareState} from './ShareState';

// A longer name would fill a small screen in the title size.
const MAX_LARGE_NAME_LENGTH = 32;

export function ProjectTitle({project, contentRevision}) {
  const {t} = useTranslation();
  const {name, client, site, context, units} = project;
  const Name = name.length > MAX_LARGE_NAME_LENGTH ? Subtitle : Title;
  const clientAndSite = [client, site].filter(Boolean).join(' · ');
  return (
    <View>
      <Name>{name}</Name>
      {clientAndSite !== '' && <Caption>{clientAndSite}</Caption>}
      <Caption>
        {t('projectDetail.contextAndUnits', {
          context: t(`contexts.${context}`),
          units,
        })}
      </Caption>
      {project.sharedAt !== null && (
        <ShareState project={project} contentRevision={contentRevision} />
      )}
    </View>
  );
}
