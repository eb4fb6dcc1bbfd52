import {
  callDriver,
  fill,
  goBack,
  scrollTo,
  swipeFirstCard,
  tap,
  tapFirst,
  tapRow,
  tapText,
} from '../steps.mjs';

// 80 characters, the limit.
const LONG_NAME =
  'Harbourside Residential Quarter, Block C, north staircase and communal roof deck';

const LONG_PROJECT = {
  name: LONG_NAME,
  client: 'The Harbourside and Docklands Residents Management Company Ltd',
  site: 'Apartments 14 to 38, Merchants Landing, Cumberland Road, Bristol',
  openings: [
    {label: 'Stairwell window between floors 2 and 3', wTop: 50, hLeft: 50},
  ],
};

const COMPLETE_PROJECT = {
  name: 'Garden room',
  openings: [
    {
      wTop: 900,
      wMid: 900,
      hLeft: 1200,
      hRight: 1200,
      diag1: 1500,
      diag2: 1500,
      photos: [{}],
    },
  ],
};

export const projectList = {
  'Long name': [callDriver('seed', {projects: [LONG_PROJECT]})],
  'No status match': [tap('statuses.closed')],
  'No search match': [tap('projectList.all'), fill('projectList.search', 'zz')],
  'Long name, detail': [tap('projectList.clearSearch'), tapRow('Harbourside')],
  'No frame fits': [tapRow('Stairwell')],
  'Swiped card': [callDriver('loadSampleProjects'), swipeFirstCard()],
  'Project menu': [callDriver('restartApp'), tapFirst('common.moreActions')],
  'Delete project': [tap('projectDeletion.action')],
  'Deletion failed': [callDriver('setDiskFull', true), tap('common.delete')],
};

export const projectForm = {
  'Name missing': [tap('projectList.create'), tap('common.save')],
  'Own clearances': [
    fill('projectForm.name', 'Flat 4B'),
    tap('projectForm.sizeRules'),
    tap('sizes.gapSide'),
    tapText('8'),
    tap('readingInput.next'),
  ],
  'Save failed': [
    tap('readingInput.hideKeypad'),
    callDriver('setDiskFull', true),
    tap('common.save'),
  ],
  'Discard changes': [tap('common.close')],
  'No openings': [
    tap('common.discardChanges.cancel'),
    callDriver('setDiskFull', false),
    tap('common.retry'),
  ],
  'Nothing to check': [tap('common.moreActions'), tap('siteCheck.title')],
  'Nothing to export': [goBack(), tap('projectDetail.export')],
  'Context changed': [
    callDriver('loadSampleProjects'),
    tapRow('Orchard House'),
    tap('common.edit'),
    tap('contexts.replacement'),
  ],
};

export const projectDetail = {
  'Project actions': [
    callDriver('loadSampleProjects'),
    tapRow('Flat 4B'),
    tap('common.moreActions'),
  ],
  'Activate first': [tap('projectDetail.close')],
  'Close project': [
    tap('projectDetail.activateFirst.confirm'),
    tap('statuses.closed'),
  ],
  'No return to Draft': [tap('common.cancel'), tap('statuses.draft')],
  'Opening actions': [tap('common.ok'), tapFirst('openingRow.actions')],
  'Delete opening': [tap('common.delete')],
  Duplicated: [
    tap('common.cancel'),
    tapFirst('openingRow.actions'),
    tap('openingRow.duplicate'),
    scrollTo('projectDetail.addSet'),
    scrollTo('projectDetail.details'),
  ],
  Centimetres: [callDriver('restartApp'), tapRow('School annex')],
  Closed: [goBack(), tapRow('Bakery shopfront')],
  'All clear': [
    callDriver('seed', {projects: [COMPLETE_PROJECT]}),
    tapRow('Garden room'),
    tap('projectDetail.warnings.none'),
  ],
};
