export const scan = {
  title: 'Scan',
  privacy: 'Photos never leave this phone',
  methods: {
    document: { title: 'Scan document', subtitle: 'Finds edges, many pages' },
    photo: { title: 'Take a photo', subtitle: 'Whiteboards and slides' },
    import: { title: 'Import photos', subtitle: 'Up to 10 at a time' },
  },
  addingPages: 'Adding pages…',
  pagesNotAdded: 'No pages were added. Your phone may be out of space.',
  notStored: 'No space to keep these pages. Extract the text now.',
  tooManyImages: {
    free: 'Added {{addedCount}} of {{selectedCount}} photos. A free scan has up to 10 pages.',
    pro: 'Added {{addedCount}} of {{selectedCount}} photos. Use + to add the rest.',
  },
  failure: {
    notNow: 'Not now',
    denied: {
      title: 'Camera is off',
      message:
        'Sayleaf needs the camera to photograph your pages. Photos never leave this phone.',
    },
    document: {
      title: 'The scanner didn’t open',
      message:
        'The document scanner isn’t available on this phone right now. You can take a photo of each page instead.',
    },
    photo: {
      title: 'The camera didn’t open',
      message: 'Take the photo with your camera app, then import it here.',
    },
    import: {
      title: 'Photos couldn’t be imported',
      message: 'Your photos are unchanged. Try again, or choose other ones.',
    },
  },
  language: {
    title: 'Language on the page',
    supported: 'Read on this phone',
    loadFailed: 'The languages couldn’t be loaded.',
  },
  page: {
    pending: 'Page {{pageNumber}}',
    done: 'Page {{pageNumber}}, text extracted',
    empty: 'Page {{pageNumber}}, no text found',
    failed: 'Page {{pageNumber}}, could not be read',
  },
  review: {
    preview: 'Preview of page {{pageNumber}}',
    imageMissing:
      'This photo couldn’t be opened. Delete the page and add it again.',
    deletePage: 'Delete page {{pageNumber}}',
    pageDeleted: 'Page {{pageNumber}} deleted',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    pageMoved: 'Now page {{pageNumber}} of {{pageCount}}',
    reorderHint: 'Hold and drag to reorder',
    addPages: 'Add pages',
    extract: 'Extract text',
  },
  extraction: {
    progress: '{{pageNumber}} / {{pageCount}}',
    reading: 'Reading page {{pageNumber}}',
    label: 'Extracting text',
    onDevice: 'On this phone',
  },
  incomplete: {
    failedTitle_one: 'Page {{pageNumber}} couldn’t be read',
    failedTitle_other: '{{count}} pages couldn’t be read',
    failedMessage:
      'Nothing else is lost. Retry, or continue and your note will mark what’s missing.',
    retry: 'Retry',
    emptyTitle: 'No text found',
    emptyMessage:
      'Sayleaf looked for {{language}} text. Check the language, or use a sharper photo.',
    changeLanguage: 'Try another language',
    continue: 'Continue',
    editPages: 'Edit pages',
  },
  leave: {
    title_one: 'Keep this page?',
    title_other: 'Keep these {{count}} pages?',
    message:
      'The text isn’t in a note yet. You can finish this scan later from Home.',
    keep: 'Keep for later',
  },
} as const;
