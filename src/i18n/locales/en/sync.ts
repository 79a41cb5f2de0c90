export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{date}}, {{time}}',
  status: {
    synced: 'Everything is saved',
    offline: 'Offline',
    unreachable: 'Can’t reach the server',
    waiting_one: '{{count}} change to sync',
    waiting_other: '{{count}} changes to sync',
    failed_one: '{{count}} change to review',
    failed_other: '{{count}} changes to review',
  },
  failed: {
    title: 'Not synced',
    message:
      'These are safe on this phone, but the server didn’t accept them. Choose what to do with each.',
    emptyTitle: 'Nothing to review',
    emptyMessage:
      'If the server ever refuses something you added, it waits here so you don’t lose it.',
    category: 'New category',
    rule: 'New recurring expense',
    settlement: 'Payment between members',
    saveToPersonal: 'Save to Personal',
    discardTitle: 'Discard this change?',
    discardMessage: 'It exists only on this phone, so it can’t be brought back.',
  },
} as const;
