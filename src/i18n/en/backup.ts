export const backup = {
  title: 'Back up and restore',
  noBackup: 'No backup yet',
  lastBackup: 'Last backup',
  description:
    'Save your library as one file and keep it somewhere other than this phone.',
  emptyDescription:
    'There are no saved notes to back up. Coming from another phone? Restore its backup here.',
  folderCount_one: '{{count, number}} folder',
  folderCount_other: '{{count, number}} folders',
  contents: '{{notes}} and {{folders}}',
  contentsUnknown: 'Your notes and folders',
  contentsHint: 'Unsaved drafts are not included.',
  restoreTitle: 'Restoring only adds',
  restoreHint:
    'It never replaces the notes on this phone. A backup can be up to {{sizeLimitGb}}\u00a0GB.',
  privacyTitle: 'Keep the file private',
  privacyHint: 'Anyone who has it can read your notes.',
  backUp: 'Back up now',
  pickBackup: 'Restore from a backup',
  fileTitle: 'Sayleaf backup',
  copyTitleSuffix: '(from backup)',
  backedUp: 'Backup created',
  restored_zero: 'Backup restored',
  restored_one: '{{count, number}} note restored',
  restored_other: '{{count, number}} notes restored',
  progress: {
    backup: 'Backing up your notes',
    inspection: 'Checking the backup',
    restore: 'Restoring your notes',
    percent: '{{percent}}%',
    hint: 'Keep Sayleaf open until this finishes.',
  },
  leave: {
    title: 'Stop and leave?',
    message:
      'This has not finished. If you stop now, your library stays as it was.',
    stop: 'Stop',
    stay: 'Keep going',
  },
  review: {
    title: 'Restore this backup?',
    message: 'Your current notes stay as they are. The backup adds:',
    confirm: 'Restore',
    conflictCount_one: '{{count, number}} other version of a note',
    conflictCount_other: '{{count, number}} other versions of notes',
    conflictHint: 'Kept beside yours and marked “$t(backup.copyTitleSuffix)”',
    deletedNoteCount_one: '{{count, number}} deleted note',
    deletedNoteCount_other: '{{count, number}} deleted notes',
    deletedHint: 'In Recently deleted',
    nothingNewTitle: 'Nothing to restore',
    nothingNewMessage: 'Everything in this backup is already on this phone.',
  },
  failure: {
    backupTitle: 'Backup not created',
    restoreTitle: 'Nothing was restored',
    message: '{{cause}} Your notes are unchanged.',
    pickAnother: 'Choose another file',
    causes: {
      notBackup: 'This file is not a Sayleaf backup.',
      damaged:
        'This backup is incomplete or damaged. Download or copy it again.',
      newerBackup:
        'This backup is from a newer version of Sayleaf. Update the app to restore it.',
      tooLarge:
        'The file is larger than the {{sizeLimitGb}} GB limit for a backup.',
      unreadable:
        'This file could not be read. Check that it has finished downloading and that your phone has space for it.',
      diskFull: 'Your phone is out of space. Free some up and try again.',
      failed:
        'Something went wrong. Check that your phone has free space and try again.',
    },
  },
  databaseFault: {
    cannotOpen: {
      title: 'Your library could not be opened',
      message:
        'Sayleaf has left your notes untouched. Free up some space or restart your phone, then try again. Don’t uninstall the app: that would erase them.',
    },
    newerSchema: {
      title: 'Update Sayleaf to open your library',
      message:
        'Your notes were saved by a newer version of Sayleaf. They are safe and untouched, and will open after you update.',
    },
    continue: 'Continue without the library',
  },
} as const;
