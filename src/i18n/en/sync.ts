export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  allSent: 'All changes sent',
  lastSync: 'Last sync {{when}}',
  neverSynced: 'Not synced yet',
  obstacle: {
    offline: 'This device has no connection. Your work is safe here, and goes when it has one.',
    server: 'The server cannot be reached. Your work is safe here, and sending is tried again.',
    storage: 'This device cannot store any more. Free some space to go on syncing.',
  },
  notSent: 'Not sent',
  notSentHint_one: '{{count}} change needs your attention',
  notSentHint_other: '{{count}} changes need your attention',
  signOut: {
    title_one: '{{count}} change has not been sent',
    title_other: '{{count}} changes have not been sent',
    message:
      'Unsent work stays on this device, hidden from other users. It reaches your company only after you sign in here again.',
    confirm: 'Sign out anyway',
  },
} as const;
