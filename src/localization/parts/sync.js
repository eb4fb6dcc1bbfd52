export default {
  sync: {
    title: 'iCloud sync',
    retry: 'Try again',
    lastSynced: 'Last synced: {{date}}',
    states: {
      unavailable: 'iCloud unavailable',
      syncing: 'Syncing…',
      transferring_one: 'Syncing… {{count}} item left',
      transferring_other: 'Syncing… {{count}} items left',
      upToDate: 'Up to date · {{date}}',
      accountChanged: 'Sync paused',
      storageFull: 'iCloud storage is full',
      failed: 'Sync failed',
    },
    reasons: {
      off: 'Sync is off. Your projects stay on this device.',
      unsupported:
        'iCloud needs an iPhone or iPad. Your projects stay on this device.',
      signedOut:
        'Sign in to iCloud and allow iCloud Drive for Mullion in the device’s settings.',
      offline:
        'There is no connection. Your changes will be sent when it is back.',
      accountChanged:
        'This device is now signed in to a different iCloud account.',
      storageFull:
        'Free up space in iCloud. Your changes are safe on this device.',
    },
    toasts: {
      accountChanged:
        'Sync is paused because the iCloud account has changed. See Settings.',
      storageFull:
        'iCloud storage is full, so your changes stay on this device.',
    },
    account: {
      action: 'Sync with the new account',
      question: 'Upload to the new account?',
      message:
        'All projects and photos on this device will be copied to the iCloud account that is now signed in, and that account’s projects will appear here.',
      confirm: 'Upload',
    },
    skipped: {
      title_one: '{{count}} item was skipped',
      title_other: '{{count}} items were skipped',
      detail: 'Everything else has synced.',
      corrupt_one:
        '{{count}} item in iCloud is damaged. Compare your projects with the other device, and edit what is missing there to send it again.',
      corrupt_other:
        '{{count}} items in iCloud are damaged. Compare your projects with the other device, and edit what is missing there to send it again.',
      newerFormat_one:
        '{{count}} item comes from a newer version of Mullion. Update the app to receive it.',
      newerFormat_other:
        '{{count}} items come from a newer version of Mullion. Update the app to receive them.',
      dismiss: 'Dismiss',
    },
    conflicts: {
      openingCount_one: '{{count}} opening has sizes to compare',
      openingCount_other: '{{count}} openings have sizes to compare',
      cause: 'Edited on two devices',
      listTitle: 'Sizes to compare',
      readingsNotice: 'Sync replaced some readings',
      setNotice: 'Sync replaced the set',
      noticeDetail: 'Compare and choose which to keep.',
      readingsTitle: 'Compare readings',
      setTitle: 'Compare sets',
      explanation:
        'This opening was edited on two devices, and the edit of {{date}} was replaced. What you do not choose is discarded.',
      closed: 'This project is closed. Reopen it to choose.',
      current: 'Current',
      replaced: 'Replaced',
      noReading: 'Empty',
      noSet: 'No set',
      elementSizes: 'Element sizes in {{units}}',
      raisedElement: '{{size}}, offset {{offset}}',
      keepReadings: 'Keep current readings',
      restoreReadings_one: 'Restore {{count}} reading',
      restoreReadings_other: 'Restore {{count}} readings',
      keepSet: 'Keep as it is',
      restoreSet: 'Restore the replaced set',
    },
  },
};
