export const auth = {
  signIn: {
    yourTurn: 'Your turn',
    slogan: { firstLine: 'Save together.', secondLine: 'Take your turn.' },
    invite: { firstLine: "You're invited.", secondLine: 'Sign in to join.' },
    channel: 'Sign in with',
    sms: { name: 'Phone', label: 'Phone number', invalid: 'Enter your full mobile number' },
    email: {
      name: 'E-mail',
      label: 'E-mail address',
      invalid: 'Enter a full e-mail address, like name@example.com',
    },
    sendCode: 'Send code',
    assurance: 'Baari keeps the record. It never holds your money.',
  },
  code: {
    title: 'Enter the code',
    checkEmail: 'Check your e-mail',
    checkMessages: 'Check your messages',
    sentTo: 'We sent a 6-digit code to\n%{address}',
    label: 'Sign-in code',
    incomplete: 'Enter all 6 digits',
    resendIn: {
      one: 'You can ask for a new code in 1 second',
      other: 'You can ask for a new code in %{count} seconds',
    },
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  setup: { title: 'Your profile', heading: 'What should we call you?' },
};
