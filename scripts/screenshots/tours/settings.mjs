import {
  callDriver,
  fill,
  fireReadings,
  goBack,
  injectFault,
  removeFault,
  runInApp,
  scrollTo,
  tap,
  tapFirst,
  tapRow,
  tapText,
  waitForText,
} from '../steps.mjs';

const setSyncConditions = conditions =>
  runInApp(
    ({services}, values) => services.syncStore.setConditions(values),
    conditions,
  );

const runOnRemoteDevice = (methodName, argument) =>
  runInApp(
    ({remoteDevice}, [name, value]) => remoteDevice[name](value),
    [methodName, argument],
  );

// The photo's record arrives, and its file never does.
const addLatePhoto = runOnRemoteDevice('addPhoto', {width: 1024, height: 768});

const injectRenderError = runInApp(({services}) => {
  services.keepAwake.setKeepAwake = () => {
    throw new Error('Deliberate failure for the recovery screen');
  };
});

const CONFLICTED_PROJECT = {
  name: 'Flat 4B',
  openings: [
    {
      wTop: 1744,
      wMid: 1742,
      hLeft: 2160,
      hCentre: 2158,
      windowSet: {
        elements: [
          {width: 800, height: 1400, bottomOffset: 700},
          {kind: 'door', width: 900, height: 2100},
        ],
      },
    },
  ],
};

export const settings = {
  Language: [
    callDriver('loadSampleProjects'),
    tap('settings.title'),
    tapFirst('settings.language'),
  ],
  Privacy: [goBack(), tap('settings.privacy.title')],
  'Clearance on the keypad': [
    goBack(),
    tap('settings.sizeRules.names.gapSideRepl'),
    ...['2', '0'].map(tapText),
  ],
  'Apply to projects?': [tap('common.back')],
  'Restore defaults?': [
    tap('settings.applyToProjects.cancel'),
    tap('settings.title'),
    tap('settings.restoreDefaults.action'),
  ],
  'Laser test': [
    tap('common.cancel'),
    tap('settings.laserHelp'),
    tap('laserHelp.test.label'),
    fireReadings('1.234 m'),
  ],
  'Laser test, wrong layout': [fireReadings('&;é"\'')],
  'Company details, filled': [
    goBack(),
    tap('settings.companyProfile'),
    fill('companyProfile.companyName', 'Severn Glazing Ltd'),
    fill('companyProfile.surveyorName', 'Alex Morgan'),
  ],
  'Licence text': [
    callDriver('restartApp'),
    tap('settings.title'),
    tap('licences.title'),
    tapRow('Poppins'),
  ],
};

export const startup = {
  'Load failed': [
    callDriver('loadSampleProjects'),
    injectFault('database', 'query', 'reject'),
    tapRow('Flat 4B'),
  ],
  Loading: [
    removeFault(),
    goBack(),
    injectFault('database', 'query', 'stall'),
    tapRow('Orchard House'),
  ],
  Recovery: [
    removeFault(),
    callDriver('restartApp'),
    injectRenderError,
    tapRow('Flat 4B'),
    tapRow('W1'),
  ],
  'Start-up failed': [
    injectFault('database', 'open', 'reject'),
    callDriver('restartApp'),
  ],
};

export const sync = {
  'Up to date': [
    callDriver('seed', {
      projects: [CONFLICTED_PROJECT],
      settings: {icloud: true},
    }),
    tap('settings.title'),
    scrollTo('settings.sections.data'),
    waitForText('sync.states.upToDate', {date: ''}),
  ],
  Offline: [
    setSyncConditions({unavailableReason: 'offline'}),
    waitForText('sync.reasons.offline'),
  ],
  'Skipped items': [
    setSyncConditions({unavailableReason: null}),
    runOnRemoteDevice('injectUnreadableRecords'),
    waitForText('sync.skipped.title', {count: 2}),
  ],
  'Conflict in a project': [
    goBack(),
    tapRow('Flat 4B'),
    runOnRemoteDevice('injectReadingConflict'),
    waitForText('sync.conflicts.cause'),
  ],
  'Sizes to compare': [tap('sync.conflicts.cause')],
  'Conflict in an export': [goBack(), tap('projectDetail.export')],
  'Conflict in an opening': [goBack(), tapRow('W1')],
  'Compare readings': [tap('sync.conflicts.readingsNotice')],
  'Compare sets': [
    tap('sync.conflicts.keepReadings'),
    runOnRemoteDevice('injectSetConflict'),
    tap('sync.conflicts.setNotice'),
  ],
  'Photo downloading': [
    goBack(),
    addLatePhoto,
    scrollTo('photos.title'),
    waitForText('fileStates.downloading.short'),
  ],
  'Deleted elsewhere': [
    runOnRemoteDevice('deleteProject', {isOpeningSeen: false}),
    waitForText('opening.notFound'),
  ],
  Recovered: [goBack(2), tapRow('Flat 4B')],
  'Storage full': [
    goBack(),
    setSyncConditions({isStorageFull: true}),
    waitForText('sync.toasts.storageFull'),
  ],
  'Account changed': [
    tap('settings.title'),
    scrollTo('settings.sections.data'),
    runInApp(({services}) => services.syncStore.switchAccount()),
    waitForText('sync.states.accountChanged'),
  ],
  'Upload to the new account?': [tap('sync.account.action')],
};
