export const editor = {
  newNote: 'New note',
  editNote: 'Edit note',
  untitledNote: 'Untitled note',
  titleLabel: 'Title',
  bodyLabel: 'Note text',
  bodyPlaceholder: 'Type here, or tap Add to record or scan.',
  hideKeyboard: 'Hide keyboard',
  save: 'Save',
  saveLockedHint: 'Needs Sayleaf Pro',
  saveSheetTitle: 'Save to folder',
  saveToFolder: 'Save to {{folderName}}',
  saved: 'Note saved',
  titleTooLong_one:
    'This title is too long. Remove {{count, number}} character.',
  titleTooLong_other:
    'This title is too long. Remove {{count, number}} characters.',
  autosaveFailed:
    'Autosave failed. Your phone may be out of space. Copy or share this text to keep it.',
  textReplaced: 'Replaced with the translation.',
  draftReopened: 'Showing your unsaved changes.',
  translationAddedToDraft:
    'This note has unsaved changes, so the translation was added below them.',
  add: {
    button: 'Add',
    title: 'Add to this note',
    record: 'Record more',
    recordDescription: 'Continue the lecture',
    scan: 'Scan pages',
    scanDescription: 'A whiteboard, slide or handout',
    added: 'Text added at the end of your note',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'A draft stays on the Home screen until you save or discard it.',
    autosaveFailedMessage:
      'This draft could not be stored, so it will be lost when Sayleaf closes. Copy or share the text first.',
    keep: 'Keep as draft',
  },
  saveFailure: {
    titleTooLong: 'Title too long to save',
    bodyTooLong: 'Note too long to save',
    bodyTooLongMessage_one:
      'A note holds up to {{limit, number}} characters. Remove {{count, number}} character to save it. Your draft is safe and can be exported whole.',
    bodyTooLongMessage_other:
      'A note holds up to {{limit, number}} characters. Remove {{count, number}} characters to save it. Your draft is safe and can be exported whole.',
    diskFull: 'Your phone is out of space',
    diskFullMessage:
      'Your text is still here. Free up some space and save again, or copy or share it now.',
    storageFailed: 'Could not save this note',
    storageFailedMessage:
      'Your text is still here. Try saving again, or copy or share it now.',
    keepEditing: 'Keep editing',
  },
} as const;
