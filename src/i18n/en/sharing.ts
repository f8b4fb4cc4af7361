export const sharing = {
  copy: 'Copy',
  export: 'Export',
  share: 'Share',
  emptyNote: 'This note has no text yet.',
  copied: 'Copied to clipboard',
  copyFailed: 'The text could not be copied. Try Export instead.',
  shareFailed:
    'Sharing did not work. Your text is safe. Try again or use Copy.',
  writeFailed:
    'The file could not be created. Your text is safe. Check that your phone has free space, then try again.',
  preparingFile: 'Preparing your file…',
  defaultFileName: 'Note',
  formats: {
    pdf: { title: 'PDF', description: '{{paperSize}} size, for printing' },
    txt: { title: 'Plain text (TXT)', description: 'For editing in any app' },
  },
  paperSizes: { a4: 'A4', letter: 'Letter' },
} as const;
