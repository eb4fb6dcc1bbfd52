export default {
  errors: {
    exportCancelled: 'The export was cancelled.',
    exportFailed: 'The file could not be created. Try again.',
    exportDiskFull:
      'There is not enough storage for this file. Free up some space and try again.',
    zipTooLarge: 'A ZIP holds at most 4 GB, and these files are larger.',
    zipTooManyFiles: 'A ZIP holds at most {{limit}} files.',
    shareInProgress: 'Another file is being shared. Finish that first.',
    shareFailed: 'The file could not be shared. Try again.',
  },
};
