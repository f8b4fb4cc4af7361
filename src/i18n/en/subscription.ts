export const subscription = {
  productName: 'Sayleaf Pro',
  storeNames: { ios: 'the App Store', android: 'Google Play' },
  reasons: {
    record: 'Your free recordings are used up.',
    recordWithoutLimit: 'Keep recording past the first minute.',
    scan: 'Your free scans are used up.',
    scanMorePages: 'Add every page to one note.',
    useCamera: 'Scan pages straight from the camera.',
    saveNote: 'Save this note and every one after it.',
    editNote: 'Keep editing the notes you saved.',
    moveNote: 'Move notes into the right folder.',
    editFolders: 'Give every class its own folder.',
    openLibrary: 'Keep all your notes in one library.',
    upgrade: 'Every lecture and page, without limits.',
    unverified: 'Go online to confirm your plan.',
  },
  benefits: {
    record: 'Record whole lectures, no time limit',
    scan: 'Scan as many pages as you like',
    camera: 'Capture with the camera',
    library: 'Save, organize and search your notes',
  },
  plans: 'Plans',
  periods: {
    weekly: {
      name: 'Weekly',
      unit: 'per week',
      subscribe: 'Subscribe for {{price}} a week',
    },
    monthly: {
      name: 'Monthly',
      unit: 'per month',
      subscribe: 'Subscribe for {{price}} a month',
    },
    yearly: {
      name: 'Yearly',
      unit: 'per year',
      subscribe: 'Subscribe for {{price}} a year',
    },
  },
  bestValue: 'Best value',
  restore: 'Restore',
  manage: 'Manage',
  retry: 'Retry',
  loadingPrices: 'Loading prices…',
  purchasing: 'Waiting for the store…',
  renewalTerms:
    'Renews automatically until you cancel in {{store}}.\nSayleaf also works without Pro, with limits.',
  terms: 'Terms',
  privacy: 'Privacy',
  storeUnavailable: {
    title: 'The store is unavailable',
    message:
      'Prices could not be loaded. Check your connection and retry. Your text is safe on this phone.',
  },
  verification: {
    title: 'Checking your subscription',
    message: 'This only takes a few seconds.',
  },
  activated: 'Sayleaf Pro is active.',
  outcomes: {
    pending:
      'Your purchase is waiting for approval. Pro unlocks as soon as the store confirms it.',
    suspended:
      'Your plan is paused or its payment failed. Resume it in Google Play.',
    cancelled: 'Purchase cancelled. You were not charged.',
    purchaseFailed:
      'The purchase did not go through. Check your payment method and try again.',
    restoreFailed: 'Your purchases could not be restored. Try again.',
    nothingToRestore:
      'Nothing to restore. This store account has no active subscription.',
    unavailable:
      'The store could not be reached. Check your connection and try again.',
  },
  notices: {
    lapsed:
      'Your subscription has ended. You can still read and export your notes.',
    unverified:
      'Go online to confirm your subscription. You can still read and export your notes.',
  },
  statusButtons: {
    free: 'Get Pro',
    lapsed: 'Renew',
    unverified: 'Check',
  },
} as const;
