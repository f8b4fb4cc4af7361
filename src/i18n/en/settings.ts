export const settings = {
  plan: {
    free: 'Free plan',
    active: 'Active',
    activePeriod: '{{period}} plan · Active',
    verifying: 'Checking your plan…',
    unverified: 'Go online to confirm',
    lapsed: 'Subscription ended',
  },
  manageSubscription: 'Manage subscription',
  restorePurchases: 'Restore purchases',
  notesHeading: 'Notes',
  transcriptionLanguage: 'Transcription language',
  backup: 'Back up and restore',
  privacyHeading: 'Privacy',
  analytics: 'Share anonymous usage',
  analyticsDescription: 'Never includes your notes',
  version: 'Sayleaf {{version}}',
  linkFailed: 'No app could open {{url}}',
  privacy: {
    title: 'What leaves this phone',
    summary: 'Sayleaf has no account and keeps no copy of your library online.',
    policy: 'Read the privacy policy',
    sections: {
      local: 'Stays on this phone',
      requested: 'Leaves only when you ask',
      automatic: 'Can leave automatically',
    },
    topics: {
      voice: {
        title: 'Your voice',
        body: 'Speech becomes text on this phone. Audio is never saved or sent. Languages that would need a server are not offered.',
      },
      photos: {
        title: 'Your photos',
        body: 'Pages are read on this phone. Page images are never uploaded or backed up, and are deleted when you save or discard the note.',
      },
      library: {
        title: 'Your library',
        body: 'Notes, drafts and folders are stored on this phone, and searches run here.',
      },
      translation: {
        title: 'Translation',
        body: 'The only feature that sends a note to a server. Its text and the two languages go to the translation server, and only after you confirm with Translate.',
      },
      sharing: {
        title: 'Copy, share, export and backup',
        body: 'Text and files go only to the app or place that you choose. Copied text goes to the clipboard, which your phone may share with your other devices.',
      },
      purchases: {
        title: 'Purchases',
        body: 'Payment is handled by {{store}}. Sayleaf asks it whether your plan is active, and never sees your name or payment details.',
      },
      analytics: {
        title: 'Anonymous usage',
        body: 'Which features are used, numbers such as a recording’s length, whether you have Pro, the app version and iOS or Android.\n\nNever note text, titles, folder names or searches, and no identifier for you or this phone. Like any website, the server can see your IP address. Turning sharing off discards anything not sent yet.',
      },
      iosBackup: {
        title: 'Your iPhone backup',
        body: 'Notes and drafts are part of your own iCloud or computer backup, if you use one. Page images are not.',
      },
      androidTransfer: {
        title: 'Moving to a new phone',
        body: 'Android’s cloud backup is off for Sayleaf. A direct phone-to-phone transfer includes your notes and drafts, but not page images.',
      },
      androidScanner: {
        title: 'The document scanner',
        body: 'Google Play services runs the scanner and can send Google its own usage data. That is outside Sayleaf’s control.',
      },
    },
  },
} as const;
