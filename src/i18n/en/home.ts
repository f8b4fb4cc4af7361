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
    notice: 'A draft is damaged. Your other work is safe.',
    details: 'Details',
    title: 'Damaged draft',
    message:
      'Your other drafts and notes are not affected. Open the damaged data to rescue any text that is still readable.',
    recover: 'Open what is left',
    recoveredTitle: 'Recovered text',
    hide: 'Hide this message',
  },
} as const;
