export default {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    edit: 'Edit',
    loading: 'Loading',
    moreActions: 'More actions',
    ok: 'OK',
    remove: 'Remove',
    retry: 'Retry',
    save: 'Save',
    undo: 'Undo',
    todayAt: 'Today, {{time}}',
    yesterday: 'Yesterday',
    fileSize: {
      bytes: '{{size, number}} B',
      kilobytes: '{{size, number}} KB',
      megabytes: '{{size, number}} MB',
      gigabytes: '{{size, number}} GB',
    },
    discardChanges: {
      title: 'Discard changes?',
      message: 'What you changed here has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
    loadFailed: {
      title: 'This could not be loaded',
      message: 'Nothing was changed. Try again, or restart Mullion.',
    },
    notFound: {
      title: 'No longer here',
      message:
        'It was deleted, perhaps on another device. Go back to continue.',
    },
  },
  navigation: {
    projects: 'Projects',
    settings: 'Settings',
  },
  startup: {
    failedTitle: 'Your projects could not be opened',
    failedMessage:
      'Nothing has been deleted. Check that the device has free storage, then try again. Do not uninstall Mullion: that would remove your projects.',
    technicalDetails: 'Technical details: {{details}}',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'Your saved projects and readings are safe.',
    action: 'Back to projects',
  },
  errors: {
    diskFull: 'The device’s storage is full. Free some space and try again.',
    unexpected: 'That did not work. Please try again.',
  },
};
