import * as openingTours from './tours/openings.mjs';
import * as projectTours from './tours/projects.mjs';
import {screens} from './tours/screens.mjs';
import * as settingsTours from './tours/settings.mjs';
import * as sharingTours from './tours/sharing.mjs';

/**
 * A tour starts in an empty app. It maps the name of each scene to the steps
 * that lead there from the previous scene.
 */
export const TOURS = {
  screens,
  ...projectTours,
  ...openingTours,
  ...sharingTours,
  ...settingsTours,
};
