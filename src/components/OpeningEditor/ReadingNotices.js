import {Notice} from 'common/Notice/Notice';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeHint} from 'localization/describeWarning';
import {useDeferredResult} from './useOpeningResult';

/** The hints about this opening's readings. */
export function ReadingNotices({actions, isReadOnly}) {
  const {t} = useTranslation();
  const {project, hints} = useDeferredResult();
  const lengthFormat = useLengthFormat(project.units);
  return (
    <>
      {hints.map((hint, index) => (
        <Notice
          key={index}
          tone="info"
          {...describeHint(t, hint, lengthFormat)}
          actionLabel={
            hint.code === 'copied' && !isReadOnly && t('opening.confirmCopied')
          }
          onAction={() => actions.changeValues({copiedFields: []})}
        />
      ))}
    </>
  );
}
