export default {
  settings: {
    title: 'Settings',
    language: 'Language',
    deviceLanguage: 'Same as the device',
    reportLanguage: 'Report language',
    appLanguage: 'Same as the app',
    laserHelp: 'Laser input help',
    laserHelpDetail: 'Pair your meter and test a reading',
    companyProfile: 'Company details',
    companyProfileDetail: 'Your name and logo on the report',
    sections: {
      sharing: 'Reports and sharing',
      data: 'Your data',
      about: 'About',
    },
    sizeRules: {
      new: 'Clearances: new building',
      replacement: 'Clearances: replacement',
      thresholds: 'Warn above',
      gapSide: 'Each side',
      gapTop: 'Top',
      gapBottom: 'Bottom',
      tolDiff: 'Width or height spread',
      tolDiag: 'Diagonal difference',
      names: {
        gapSideNew: 'New building: clearance each side',
        gapTopNew: 'New building: clearance top',
        gapBottomNew: 'New building: clearance bottom',
        gapSideRepl: 'Replacement: clearance each side',
        gapTopRepl: 'Replacement: clearance top',
        gapBottomRepl: 'Replacement: clearance bottom',
        tolDiff: 'Width or height spread',
        tolDiag: 'Diagonal difference',
      },
      note: 'New projects start with these values.',
    },
    restoreDefaults: {
      action: 'Restore defaults',
      title: 'Restore the default values?',
      message:
        'Your own clearances and warning limits in Settings are replaced.',
      confirm: 'Restore',
    },
    applyToProjects: {
      title: 'Apply to existing projects?',
      message_one:
        '{{count}} Draft or Active project has other clearances or warning limits. If you apply the values from Settings, its frame sizes and warnings can change. Closed projects never change.',
      message_other:
        '{{count}} Draft or Active projects have other clearances or warning limits. If you apply the values from Settings, their frame sizes and warnings can change. Closed projects never change.',
      confirm: 'Apply to projects',
      cancel: 'New projects only',
      done_one: '{{count}} project updated',
      done_other: '{{count}} projects updated',
    },
    autoActivate: 'Auto-activate on share',
    autoActivateDetail: 'A shared Draft becomes Active',
    version: 'Mullion {{version}}',
    tagline: 'No account. No tracking.',
    privacy: {
      title: 'Privacy',
      collection: {
        title: 'Nothing is collected',
        text: 'Mullion has no account, no server, no analytics and no advertising. The developer receives no data from it.',
      },
      storage: {
        title: 'Your projects stay with you',
        text: 'They are stored on this device, and in your own iCloud if you turn on iCloud sync. On iPhone and iPad they are also part of the device’s backup.',
      },
      photos: {
        title: 'Photos carry no location',
        text: 'The camera is used only when you take a photo, and the location is removed from every photo that you add. Attached files are kept as they are.',
      },
      sharing: {
        title: 'You decide what is shared',
        text: 'An export or a backup goes only to the app or person that you choose.',
      },
    },
  },
  licences: {
    title: 'Licences',
    introduction: 'Mullion is built with this open-source work.',
    noText: 'This package names its licence, but does not include the text.',
  },
  laserHelp: {
    title: 'Laser input help',
    setUp: 'Set up your meter',
    troubleshooting: 'If something is not right',
    platform: 'Device',
    platforms: {ios: 'iPhone and iPad', android: 'Android'},
    keyboardMode: {
      title: 'Switch the meter to keyboard mode',
      text: 'Bluetooth alone is not enough: the meter must be able to act as a keyboard. Look in its manual for keyboard, keypad or HID mode.',
    },
    pairing: {
      title: 'Pair it as a keyboard',
      ios: 'Open the Settings app, tap Bluetooth and choose the meter under Other Devices. Close the meter maker’s own app first, or it may take the connection.',
      android:
        'Open the Settings app, tap Connected devices, then Pair new device, and choose the meter. Close the meter maker’s own app first, or it may take the connection.',
      bluetooth: 'Bluetooth',
      pairNewDevice: 'Pair new device',
      meterName: 'Your meter',
      connected: 'Connected',
    },
    format: {
      title: 'Send the value, the unit and Enter',
      text: 'Set the meter to m, cm or mm, and have it send the unit and Enter after each value. Without a unit, a value below 20 is read as metres and any other as millimetres.',
    },
    layout: {
      title: 'Digits arrive as symbols or letters',
      ios: 'French and Czech keyboard layouts garble the meter’s digits. With the meter connected, open Settings, General, Keyboard, Hardware Keyboard, and choose an English layout.',
      android:
        'French and Czech keyboard layouts garble the meter’s digits. With the meter connected, search Settings for Physical keyboard, tap the meter and choose an English layout.',
    },
    hiddenKeyboard: {
      title: 'The on-screen keyboard is gone',
      ios: 'It is hidden while the meter is connected. Mullion’s keypad still works for sizes, labels are numbered for you, and rooms and floors are one tap away. To type other text, use the meter’s keyboard key if it has one, or switch the meter off for a moment.',
      android:
        'Mullion’s keypad always works for sizes. To type labels and notes while the meter is connected, search Settings for Physical keyboard and turn on Use on-screen keyboard.',
    },
    test: {
      label: 'Test a reading',
      placeholder: 'Tap, then measure',
      hint: 'Nothing is saved.',
      waitingForEnter: 'Waiting for Enter from the meter.',
      received: 'Received',
      value: 'Value',
      ready: 'Your meter is ready',
      inferredUnit: {
        m: 'No unit, so read as metres',
        mm: 'No unit, so read as millimetres',
      },
      sendUnit:
        'If that is not what you measured, set the meter to send its unit.',
      notUnderstood: 'Reading not understood',
      checkFormat: 'Set the meter to send one metric value, such as 1.234 m.',
      checkLayout:
        'This looks like a French or Czech keyboard layout. See below how to change it.',
      outOfRange: 'Reading out of range',
      range: 'Readings must be from {{minMm}} to {{maxMm}} mm.',
    },
  },
};
