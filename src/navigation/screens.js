import {LaserHelp} from 'components/LaserHelp/LaserHelp';
import {Licences} from 'components/Licences/Licences';
import {Settings} from 'components/Settings/Settings';
import {ROUTES} from './routes';

/**
 * The first entry is the start screen. Each is a function, so that Metro's inline
 * requires evaluate a screen's modules only when it opens.
 */
export const SCREENS = {
  [ROUTES.Settings]: () => Settings,
  [ROUTES.LaserHelp]: () => LaserHelp,
  [ROUTES.Licences]: () => Licences,
};
