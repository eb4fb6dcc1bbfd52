import {
  callDriver,
  goBack,
  scrollTo,
  tap,
  tapRow,
  waitForText,
} from '../steps.mjs';

/** Every screen and main sheet once. */
export const screens = {
  'No projects': [],
  Projects: [callDriver('loadSampleProjects')],
  'New project': [tap('projectList.create')],
  Project: [goBack(), tapRow('Flat 4B')],
  'Before you leave': [tap('projectDetail.warnings.title', {count: 2})],
  Export: [goBack(), tap('projectDetail.export')],
  Opening: [goBack(), tapRow('W2')],
  Keypad: [tap('fields.diag1')],
  Set: [tap('common.done'), tapRow('B1'), tapRow('Balcony unit')],
  'Opening details': [goBack(2), tapRow('W1'), scrollTo('opening.type')],
  Photo: [tap('photos.name', {number: 1})],
  'Dimension lines': [tap('dimensionLines.title')],
  Settings: [callDriver('restartApp'), tap('settings.title')],
  'Laser input help': [tap('settings.laserHelp')],
  'Company details': [goBack(), tap('settings.companyProfile')],
  Backup: [goBack(), tap('backup.title'), waitForText('backup.storeTitle')],
  'Settings, end': [goBack(), scrollTo('settings.sections.sharing')],
  Licences: [tap('licences.title'), waitForText('licences.introduction')],
};
