export const home = {
  record: {
    title: 'Record',
    description: 'Turn speech into text as you listen',
    shortDescription: 'Speech to text',
  },
  scan: {
    title: 'Scan',
    description: 'Pages, whiteboards and handouts',
    shortDescription: 'Photo to text',
  },
  privacy: 'Audio and photos never leave this phone',
  draft: {
    voice: 'Unsaved recording',
    scan: 'Unsaved scan',
    import: 'Unsaved scan',
    edit: 'Unsaved changes',
    open: 'Open',
  },
  unfinishedScan: { title: 'Unfinished scan', continue: 'Continue' },
  damagedDraft: {
    notice: 'Some unsaved text is damaged and cannot be opened.',
    details: 'Details',
    title: 'Damaged draft',
    message:
      'Your other drafts and notes are not affected. The damaged data stays on this phone. Copy it to rescue any text that is still readable.',
    copy: 'Copy damaged data',
    hide: 'Hide this message',
  },
} as const;
