export const recording = {
  title: 'Record',
  start: 'Start',
  stop: 'Stop',
  pause: 'Pause',
  resume: 'Resume',
  timer: 'Recording time {{duration}}',
  jumpToLatest: 'Jump to latest',
  emptyTranscript: 'Your words will appear here.',
  status: {
    idle: 'Audio never leaves this phone',
    starting: 'Starting the microphone…',
    listening: 'Listening on this phone',
    paused: 'Paused',
    stopping: 'Finishing…',
  },
  freeStatus: {
    idle: 'Free recordings stop at {{limit}}',
    listening: 'Listening · stops at {{limit}}',
  },
  ready: {
    title: 'Ready when you are',
    message: 'Tap Start and your words will appear here while you speak.',
  },
  noWords: {
    title: 'No words heard',
    message:
      'Move closer to the speaker, check the language, and tap Start to try again.',
  },
  permissionDenied: {
    microphone: {
      title: 'Microphone is off',
      message:
        'Sayleaf needs the microphone to turn speech into text. Audio never leaves this phone.',
    },
    speechRecognition: {
      title: 'Speech recognition is off',
      message:
        'Sayleaf needs speech recognition to turn speech into text. Audio never leaves this phone.',
    },
  },
  noRecognizer: {
    title: 'Speech to text isn’t set up',
    ios: 'This phone has no offline speech language. Turn on Dictation in Settings › General › Keyboard, then try again.',
    android:
      'This phone has no offline speech language. Install or update Google’s speech services, then try again.',
  },
  pauseReason: {
    interruption: 'Paused for a call or app. Your text is safe.',
    transient:
      'Speech recognition stopped working. Your text is safe. Tap Resume to try again.',
    languageUnavailable:
      'Paused because this language is not on this phone. Your text is safe.',
    permissionDenied:
      'Paused because the microphone is off. Your text is safe.',
    recognizerUnavailable:
      'Speech recognition is unavailable. Your text is safe. Check that dictation is on, then tap Resume.',
  },
  gap: 'Recording was interrupted for {{duration}}. Anything said then is missing.',
  autosaveFailed:
    'Autosave isn’t working. Your phone may be out of space. Keep Sayleaf open so that no text is lost.',
  backgroundUnavailable:
    'Keep Sayleaf open. This recording can’t continue in the background.',
  limitReached: 'Free recordings stop at {{seconds}} seconds.',
  leave: {
    title: 'Stop recording?',
    message: 'The text so far is kept as a draft.',
    emptyMessage: 'No words have been heard yet.',
    confirm: 'Stop and leave',
    cancel: 'Keep recording',
  },
  notification: {
    title: 'Recording in progress',
    message: 'Audio never leaves this phone. Tap to see your text.',
    pausedTitle: 'Recording paused',
  },
  language: {
    title: 'Spoken language',
    recent: 'Recent',
    installed: 'On this phone',
    downloadable: 'Available to download',
    choose: 'Choose language',
    change: 'Change',
    download: 'Download',
    downloadHint: 'Downloads this language',
    downloading: 'Downloading…',
    downloadScheduled: 'Download requested. Your phone may wait for Wi-Fi.',
    downloadFailed: 'Download failed. Check your connection and try again.',
    unavailableTitle: '{{name}} isn’t available',
    unavailableMessage:
      'This phone can’t turn it into text without sending audio away. Choose a language that it supports.',
    downloadTitle: 'Download {{name}}',
    downloadMessage:
      'After one download, this phone turns it into text even when you are offline.',
  },
} as const;
