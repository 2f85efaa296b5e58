export const notebook = {
  title: 'Notebook',
  contents: 'Contents',
  contentsHint: 'Jump to any lesson in this notebook.',
  noSections: 'Each lesson adds a dated section here when it starts.',
  lastEdited: 'Last written in on {{date}}',
} as const;
