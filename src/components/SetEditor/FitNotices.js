import {useTranslation} from 'react-i18next';
import {Notice} from 'common/Notice/Notice';
import {describeFit} from './describeFit';

export function FitNotices({check}) {
  const {t} = useTranslation();
  return describeFit(t, check).map((message, index) => (
    <Notice key={index} {...message} />
  ));
}
