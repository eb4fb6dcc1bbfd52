export default {
  projectList: {
    create: 'Create project',
    import: 'Import project',
    search: 'Search name or client',
    clearSearch: 'Clear search',
    filter: 'Filter by status',
    filterOption: '{{status}} {{total}}',
    all: 'All',
    openingsWithWarnings_one: '{{count}} opening with warnings',
    openingsWithWarnings_other: '{{count}} openings with warnings',
    empty: {
      title: 'No projects yet',
      message:
        'Start a project for a site, then measure its openings one by one.',
    },
    noStatusMatch: {
      title: 'No projects with this status',
      message: 'Choose another status, or show them all.',
      action: 'Show all',
    },
    noSearchMatch: {
      title: 'No projects match your search',
      message: 'No name or client contains “{{query}}”.',
      action: 'Show all projects',
    },
  },
  projectDeletion: {
    action: 'Delete project',
    title: 'Delete “{{name}}”?',
    message:
      'Its openings, sets, photos and files are deleted with it. This cannot be undone.',
    done: 'Project deleted',
  },
  projectForm: {
    createTitle: 'New project',
    editTitle: 'Edit project',
    name: 'Name',
    client: 'Client',
    site: 'Site',
    context: 'Context',
    clearances:
      'Side\u00a0{{gapSide}} · top\u00a0{{gapTop}}\nbottom {{gapBottom}}\u00a0mm',
    units: 'Units',
    notes: 'Notes',
    notesPlaceholder: 'Access, parking, scaffolding…',
    sizeRules: 'Clearances and thresholds',
    defaultSizeRules: 'As in Settings',
    ownSizeRules: 'This project has its own values',
    resetSizeRules: 'Use the values from Settings',
    sizesWillChange: 'The frame sizes will change',
    notSaved: 'The project was not saved',
  },
  sizeRules: {
    clearances: 'Clearances',
    thresholds: 'Warn above',
    gapSide: 'Each side',
    gapTop: 'Top',
    gapBottom: 'Bottom',
    tolDiff: 'Width or height spread',
    tolDiag: 'Diagonal difference',
  },
  projectDetail: {
    contextAndUnits: '{{context}} · frame sizes in {{units}}',
    status: 'Status',
    addOpening: 'Add opening',
    addSet: 'Add set',
    export: 'Export',
    close: 'Close project',
    reopen: 'Reopen',
    details: 'Project details',
    notes: 'Notes',
    lastShared: 'Last shared: {{date}}',
    changedSinceShared: 'Changed since',
    unchangedSinceShared: 'No changes since',
    empty: {
      title: 'No openings yet',
      message:
        'Add the first window or door, then type its sizes or fire your laser meter.',
      closedMessage: 'Reopen the project to add one.',
    },
    warnings: {
      title_one: '{{count}} opening to check before you leave',
      title_other: '{{count}} openings to check before you leave',
      labelPair: '{{first}} and {{last}}',
      moreLabels_one: '{{labels}} and {{count}} more',
      moreLabels_other: '{{labels}} and {{count}} more',
      none: 'No warnings. Take a last look.',
    },
    closed: {
      title: 'This project is closed',
      detail: 'Reopen it to make changes.',
    },
    recovered: {
      title: 'Recovered copy',
      detail:
        'The original was deleted on another device. This copy keeps your changes.',
    },
    closeDialog: {
      title: 'Close this project?',
      message: 'It becomes read-only. You can still export it, or reopen it.',
      messageWithWarnings_one:
        '{{count}} opening still has warnings. The project becomes read-only. You can still export it, or reopen it.',
      messageWithWarnings_other:
        '{{count}} openings still have warnings. The project becomes read-only. You can still export it, or reopen it.',
    },
    activateFirst: {
      title: 'A project must be Active first',
      message:
        'This one is still a Draft. Mark it as Active, and then you can close it.',
      confirm: 'Mark as Active',
    },
    noReturnToDraft: {
      title: 'A project cannot go back to Draft',
      message: 'You can change it for as long as it is Active.',
    },
  },
  openingRow: {
    setSize: 'Set {{size}}',
    copied: 'Copied',
    actions: 'Opening actions',
    duplicate: 'Duplicate',
    duplicateDetail: 'With its readings and set, without photos',
    duplicated: 'Copy of {{label}} added at the end',
    openCopy: 'Open',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: '{{label}} is now number {{position}} of {{total}}',
    deleteTitle: 'Delete {{label}}?',
    deleteMessage:
      'Its readings, set, photos and files are deleted with it. This cannot be undone.',
    deleted: '{{label}} deleted',
  },
  siteCheck: {
    title: 'Before you leave',
    warnings: 'Warnings',
    warningsDetail: 'These appear in the report.',
    hints: 'Hints',
    hintsDetail: 'Worth a second look. They do not hold up an export.',
    noWarnings: {
      title: 'No warnings',
      detail: 'Every opening is within this project’s thresholds.',
    },
    allClear: {
      title: 'All clear',
      message_one: '{{count}} opening checked: no warnings and no hints.',
      message_other: '{{count}} openings checked: no warnings and no hints.',
    },
    empty: {
      title: 'Nothing to check yet',
      message: 'Measure an opening, then come back before you leave the site.',
    },
  },
};
