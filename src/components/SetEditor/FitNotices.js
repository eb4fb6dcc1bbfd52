import {Notice} from 'common/Notice/Notice';
import {useTranslation} from 'hooks/useTranslation';
import {describeFit} from './describeFit';

export function FitNotices({check}) {
  const {t} = useTranslation();
  return describeFit(t, check).map((message, index) => (
    <Notice key={index} {...message} />
  ));
}
