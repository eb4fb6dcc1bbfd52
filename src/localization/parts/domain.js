export default {
  statuses: {draft: 'Draft', active: 'Active', closed: 'Closed'},
  contexts: {new: 'New building', replacement: 'Replacement'},
  openingTypes: {
    window: 'Window',
    door: 'Door',
    balconyDoor: 'Balcony door',
    other: 'Other',
  },
  elementKinds: {fixed: 'Fixed', sash: 'Sash', door: 'Door'},
  floorNumber: 'Floor {{floor}}',
  openingCount_one: '{{count}} opening',
  openingCount_other: '{{count}} openings',
  warningCount_one: '{{count}} warning',
  warningCount_other: '{{count}} warnings',
  fields: {
    wTop: 'Width top',
    wMid: 'Width middle',
    wBottom: 'Width bottom',
    hLeft: 'Height left',
    hCentre: 'Height centre',
    hRight: 'Height right',
    diag1: 'Diagonal 1',
    diag2: 'Diagonal 2',
    depth: 'Wall depth',
    sillHeight: 'Sill height',
  },
  sizes: {
    recommendedFrame: 'Recommended frame',
    smallestOpening: 'Smallest opening',
    setSize: 'Set size',
    gapSide: 'Clearance each side',
    gapTop: 'Clearance top',
    gapBottom: 'Clearance bottom',
    noSize: 'No size yet',
    ok: 'OK',
    error: 'Error',
    recovered: 'Recovered',
  },
  warnings: {
    widthSpread: {
      title: 'Widths differ by {{differenceMm}} mm',
      detail: 'The limit is {{limitMm}} mm. The smallest is used.',
    },
    heightSpread: {
      title: 'Heights differ by {{differenceMm}} mm',
      detail: 'The limit is {{limitMm}} mm. The smallest is used.',
    },
    outOfSquare: {
      title: 'Out of square',
      detail:
        'Diagonals differ by {{differenceMm}} mm. The limit is {{limitMm}} mm.',
    },
    incomplete: {
      title: 'Incomplete measurement',
      detail:
        'Widths entered: {{widthCount}}. Heights entered: {{heightCount}}. At least 2 of each are needed.',
    },
    frameTooSmall: {
      title: 'No frame fits',
      detail:
        'The clearances take up the whole opening. Check the readings and the clearances.',
    },
    setTooWide: {
      title: 'Set is {{excessMm}} mm too wide',
      detail: 'It exceeds the width of the recommended frame.',
    },
    setTooHigh: {
      title: 'Set is {{excessMm}} mm too high',
      detail: 'It exceeds the height of the recommended frame.',
    },
  },
  hints: {
    outlier: {
      title: '{{field}} stands out',
      detail: 'It is more than 50 mm from the other two. Measure it again.',
    },
    fullSpanOnly: {
      title: 'Use full-span readings only',
      detail:
        'In an L-shaped opening, only readings across the whole width or height give the frame. Clear the shorter ones.',
    },
    diagonalMismatch: {
      title: '{{field}} does not match',
      detail: 'The width and height give about {{length}}.',
    },
    unusualSize: {
      title: '{{field}} is {{length}}',
      detail: 'That is an unusual size. Check the unit.',
    },
    wideDoor: {
      title: 'Door is wider than it is high',
      detail: 'Check that width and height are not swapped.',
    },
    setTooNarrow: {
      title: 'Set is {{spareMm}} mm narrower than the frame',
      detail: 'Check the widths of its elements.',
    },
    setTooLow: {
      title: 'Set is {{spareMm}} mm lower than the frame',
      detail: 'Check the heights and offsets of its elements.',
    },
    elementBelowSill: {
      title: 'Element {{elementNumber}} reaches below the sill',
      detail: 'Its lower edge is {{overlapMm}} mm below the sill height.',
    },
    copied: {
      title_one: '{{count}} copied reading',
      title_other: '{{count}} copied readings',
      detail: 'Copied from another opening, and not yet measured or confirmed.',
    },
    noDiagonals: {
      title: 'No diagonals',
      detail: 'Without them, an opening that is out of square goes unnoticed.',
    },
    noPhoto: {
      title: 'No photo',
      detail: 'A photo answers questions after you have left.',
    },
    duplicateLabel: {
      title: 'Label used twice',
      detail: 'Another opening in this project has the same label.',
    },
  },
  validation: {
    required: 'Fill in this field',
    invalid: 'This value is not valid',
    projectNameTooLong: 'Use at most {{projectNameLength}} characters',
    labelTooLong: 'Use at most {{labelLength}} characters',
    textTooLong: 'Use at most {{shortTextLength}} characters',
    notesTooLong: 'Use at most {{notesLength}} characters',
    readingOutOfRange:
      'Enter a value from {{minReadingMm}} to {{maxReadingMm}} mm',
    offsetOutOfRange: 'Enter a value from 0 to {{maxReadingMm}} mm',
    sizeRuleOutOfRange: 'Enter a value from 0 to {{maxSizeRuleMm}} mm',
    noElements: 'Add at least one element',
    tooManyElements: 'A set holds at most {{elementsPerSet}} elements',
    tooManyDimensionLines:
      'A photo holds at most {{dimensionLinesPerPhoto}} lines',
  },
  errors: {
    invalidValue: 'A value is not valid, so nothing was saved.',
    notFound: 'This was deleted, perhaps on another device.',
    projectClosed: 'This project is closed. Reopen it to make changes.',
    statusChangeRefused:
      'A project goes from Draft to Active, and from Active to Closed.',
    tooManyOpenings: 'A project holds at most {{limit}} openings.',
    openingHasSet: 'That opening already has a set. Choose another one.',
    databaseTooNew:
      'Your projects were saved by a newer version of Mullion. Update the app to open them.',
  },
};
