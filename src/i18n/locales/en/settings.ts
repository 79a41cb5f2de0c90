export const settings = {
  title: 'Settings',
  profile: {
    title: 'Profile',
    name: 'Name',
    rename: 'Change your name',
    currency: 'Default currency',
    currencyFootnote:
      'The default currency applies to new groups, and to your Personal ledger while it has no expenses.',
    signedInWith: {
      email: 'Signed in with email',
      kakao: 'Signed in with Kakao',
      google: 'Signed in with Google',
      apple: 'Signed in with Apple',
    },
  },
  appearance: {
    title: 'Appearance',
    language: 'Language',
    theme: 'Theme',
    languages: {
      system: 'Automatic',
      en: 'English',
      ko: '한국어',
    },
    themes: {
      system: 'Automatic',
      light: 'Light',
      dark: 'Dark',
    },
  },
  reminders: {
    title: 'Notifications',
    daily: 'Daily reminder',
    dailyHint: 'Skipped on days with an expense',
    time: 'Reminder time',
    trial: 'Trial reminder',
    trialHint: 'One day before it ends',
    permissionMissing: 'Notifications are off for Daytile.',
    allow: 'Allow',
  },
  notifications: {
    channel: 'Reminders',
    daily: {
      title: 'Today’s tile is still empty',
      body: 'Spent anything today? One photo is all it takes.',
    },
    trial: {
      title: 'Your free trial ends tomorrow',
      body: 'Choose a plan to keep adding. Everything you recorded stays.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Everything is saved to your account and will be here when you sign in again.',
    unsynced_one:
      '{{count}} change exists only on this phone and will be lost. Connect and sync first to keep it.',
    unsynced_other:
      '{{count}} changes exist only on this phone and will be lost. Connect and sync first to keep them.',
    confirmLoss: 'Sign out and lose them',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your Personal ledger and all your photos and videos are erased for good. Your group expenses stay as “Former member”, and each group you own passes to its longest-standing member. A subscription must be cancelled in the store.',
    exportFirst: 'Export my data first',
    confirm: 'Delete for good',
  },
  crash: {
    message: 'This screen couldn’t be shown. Everything you saved is safe.',
    action: 'Back to the start',
  },
} as const;
