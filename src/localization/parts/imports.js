export default {
  importSheet: {
    title: 'Import project',
    rowDetail: 'From a Mullion ZIP, JSON or backup',
    reading: 'Reading the file…',
    importing: 'Importing…',
    cancelling: 'Cancelling…',
    keepOpen: 'Keep Mullion open. Nothing on this device is overwritten.',
    copyName: '{{name}} (imported)',
    attachmentCount_one: '{{count}} attachment',
    attachmentCount_other: '{{count}} attachments',
    conflicts: {
      title: 'Choose what to import',
      existing: 'Already on this device',
      deleted: 'Deleted earlier',
      explanation:
        'Nothing is overwritten. Keep both adds the project from the file as a copy.',
      deletedExplanation: 'Restore brings a project back as it is in the file.',
      newCount_one: '{{count}} new project will also be imported.',
      newCount_other: '{{count}} new projects will also be imported.',
      skip: 'Skip',
      keepBoth: 'Keep both',
      restore: 'Restore',
      skipAll: 'Skip all',
      importAll: 'Import all',
      continue: 'Continue',
    },
    results: {
      imported_one: '{{count}} project imported',
      imported_other: '{{count}} projects imported',
      none: 'Nothing was imported',
      skipped: 'Skipped',
      cancelled: 'Cancelled before it was imported',
      failedCount_one: '{{count}} project could not be imported',
      failedCount_other: '{{count}} projects could not be imported',
      absentPhotos_one: '{{count}} photo is not in this file',
      absentPhotos_other: '{{count}} photos are not in this file',
      absentAttachments_one: '{{count}} attachment is not in this file',
      absentAttachments_other: '{{count}} attachments are not in this file',
      jsonHint:
        'A JSON file holds no photos or attachments. Import the project’s ZIP to get them.',
      open: 'Open project',
    },
    chooseAnother: 'Choose another file',
    invalidValue: {
      inProject: '“{{field}}” is not valid.',
      inProjectWithValue: '“{{field}}” cannot be {{value}}.',
      inOpening: '{{label}}: “{{field}}” is not valid.',
      inOpeningWithValue: '{{label}}: “{{field}}” cannot be {{value}}.',
    },
    rules: {
      projectNameTooLong: 'The limit is {{projectNameLength}} characters.',
      labelTooLong: 'The limit is {{labelLength}} characters.',
      textTooLong: 'The limit is {{shortTextLength}} characters.',
      notesTooLong: 'The limit is {{notesLength, number}} characters.',
      readingOutOfRange:
        'It must be from {{minReadingMm}} to {{maxReadingMm}} mm.',
      offsetOutOfRange: 'It must be from 0 to {{maxReadingMm}} mm.',
      sizeRuleOutOfRange: 'It must be from 0 to {{maxSizeRuleMm}} mm.',
      tooManyOpenings:
        'A project holds at most {{openingsPerProject, number}} openings.',
      tooManyElements: 'A set holds at most {{elementsPerSet}} elements.',
      tooManyPhotos: 'An opening holds at most {{photosPerOpening}} photos.',
      tooManyDimensionLines:
        'A photo holds at most {{dimensionLinesPerPhoto}} lines.',
      other: 'Correct the file, or export the project again.',
    },
  },
  backup: {
    title: 'Back up all projects',
    noProjects: 'There are no projects to back up yet',
    rowDetail: 'One ZIP with photos and attachments',
    projectCount_one: '{{count}} project',
    projectCount_other: '{{count}} projects',
    contentsTitle: 'Everything in one ZIP',
    contentsDetail:
      'Every project with its photos and attachments. Settings are not included.',
    storeTitle: 'Keep it off this device',
    storeDetail: 'Save it to a cloud drive or send it to a computer.',
    restoreTitle: 'Restore it on any phone',
    restoreDetail: 'Tap Import project and choose the ZIP.',
    shared: 'Backup shared',
    unconfirmedTitle: 'Check that the backup arrived',
    unconfirmedDetail: 'Your device did not say whether the file was shared.',
    omittedFiles_one: '{{count}} file is not in this backup',
    omittedFiles_other: '{{count}} files are not in this backup',
    omittedFile: '{{projectName}}, {{description}}',
    moreFiles_one: 'And {{count}} more',
    moreFiles_other: 'And {{count}} more',
    tooLargeHint:
      'Export each project as a ZIP from its own page instead. Import project reads those too.',
  },
  errors: {
    importForeignFile:
      'This file holds no Mullion project. Choose a ZIP or JSON that Mullion exported.',
    importNotUtf8:
      '{{fileName}} is neither a ZIP nor JSON saved as UTF-8. Choose a file as Mullion exported it.',
    importJsonDamaged:
      '{{fileName}} is incomplete or damaged. Download or export it again.',
    importZipDamaged:
      'This ZIP is incomplete or damaged. Download or export it again.',
    importEntryDamaged:
      '{{fileName}} in the ZIP is damaged. Download or export the ZIP again.',
    importEntryMissing:
      '{{fileName}} is missing from the ZIP. To get the measurements without any photos or attachments, unpack the ZIP and import its JSON file.',
    importPhotoUnreadable:
      '{{fileName}} in the ZIP is not a readable photo. To get the measurements without any photos or attachments, unpack the ZIP and import its JSON file.',
    importNewerVersion:
      'This file comes from a newer version of Mullion. Update the app and try again.',
    importUnsafePath:
      'The path {{fileName}} points outside the ZIP, so the file is not safe to import.',
    importEncrypted:
      'This ZIP is protected by a password. Zip it again without one.',
    importUnsupportedCompression:
      'This ZIP uses a compression that Mullion cannot read. Zip it again with the standard setting.',
    importFileTooLarge:
      'This file is larger than 4 GB, the most that Mullion imports.',
    importEntryTooLarge:
      '{{fileName}} is larger than {{limit}} MB, the limit for one JSON file, photo or attachment.',
    importTooManyFiles: 'This ZIP holds more than {{limit, number}} files.',
    importDuplicateId:
      'Two items in this project have the same ID, {{id}}. Export the project again.',
  },
};
