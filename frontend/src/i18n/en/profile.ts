export const profile = {
  edit: 'Edit profile',
  saved: 'Profile saved',
  form: {
    name: 'Your name',
    nameHint: 'The name your committee knows you by.',
    phone: 'Phone (optional)',
    phoneHint: 'Only the admins of your committees see it.',
  },
  language: 'Language',
  languages: { en: 'English', ur: 'اردو' },
  settings: 'Settings',
  notifications: 'Notifications',
  notificationsHint: 'The Inbox always keeps them',
  account: 'Account',
  unsentProofs: {
    one: "1 proof hasn't been sent yet",
    other: "%{count} proofs haven't been sent yet",
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Reminders stop on this phone, and you will need a new code to sign in.',
    unsentProofs: 'Unsent proofs stay on this phone, and go only when you sign in here again.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    erased:
      "This erases your sign-in, profile, personal reminders, Inbox and the photos of your reviewed proofs. It can't be undone.",
    kept: "Your slots stay in their committees as name-only members, with their turns and payment history. What you owe or are owed doesn't change.",
    confirm: 'Delete my account',
  },
  privacy: {
    title: 'What Baari stores',
    subtitle: 'And who can see it',
    account: {
      title: 'Your account',
      body: 'The e-mail or phone number you sign in with, your name, your contact phone, your language and your time zone. Members of your committees see your name. Only their admins see your contact phone. No member sees your e-mail.',
    },
    committees: {
      title: 'Your committees',
      body: "Each committee's terms, members, turns, payments, payouts and activity. Every member of that committee sees them. Someone with an invite code sees only its name, amount, frequency and admin's name, and the name of the slot they are invited to.",
    },
    proofs: {
      title: 'Proof photos',
      body: "Everyone in the committee can see a proof, so crop out your balance first. The photo's location and camera details are removed. Baari reads only the photos you choose.",
    },
    device: {
      title: 'On this phone',
      body: "A copy of your committees, so that they open without internet, and any proofs that haven't been sent. Signing out removes the copy. Unsent proofs wait until you sign in again.",
    },
    server: {
      title: 'On the server',
      body: 'The record, your reminders and your Inbox are kept on the Baari server and in its backups, which the people who run it can access. Sign-in codes pass through their e-mail or SMS provider. Baari has no ads and no tracking.',
    },
    deletion: {
      title: 'When you delete your account',
      body: "Your sign-in, profile, personal reminders, Inbox and reviewed proof photos are erased. Your name and payments stay in each committee's register, because the other members rely on it.",
    },
  },
};
