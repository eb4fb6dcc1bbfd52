import {CompanyProfile} from 'components/CompanyProfile/CompanyProfile';
import {DimensionLines} from 'components/DimensionLines/DimensionLines';
import {LaserHelp} from 'components/LaserHelp/LaserHelp';
import {Licences} from 'components/Licences/Licences';
import {OpeningEditor} from 'components/OpeningEditor/OpeningEditor';
import {ProjectDetail} from 'components/ProjectDetail/ProjectDetail';
import {ProjectForm} from 'components/ProjectForm/ProjectForm';
import {ProjectList} from 'components/ProjectList/ProjectList';
import {SetEditor} from 'components/SetEditor/SetEditor';
import {Settings} from 'components/Settings/Settings';
import {SiteCheck} from 'components/SiteCheck/SiteCheck';
import {ROUTES} from './routes';

/**
 * The first entry is the start screen. Each is a function, so that Metro's inline
 * requires evaluate a screen's modules only when it opens.
 */
export const SCREENS = {
  [ROUTES.ProjectList]: () => ProjectList,
  [ROUTES.ProjectForm]: () => ProjectForm,
  [ROUTES.ProjectDetail]: () => ProjectDetail,
  [ROUTES.SiteCheck]: () => SiteCheck,
  [ROUTES.OpeningEditor]: () => OpeningEditor,
  [ROUTES.Settings]: () => Settings,
  [ROUTES.LaserHelp]: () => LaserHelp,
  [ROUTES.Licences]: () => Licences,
  [ROUTES.SetEditor]: () => SetEditor,
  [ROUTES.DimensionLines]: () => DimensionLines,
  [ROUTES.CompanyProfile]: () => CompanyProfile,
};
