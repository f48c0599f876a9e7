export const mail = {
  subject: {
    verification: 'Verify your email for Sidelight',
    recovery: 'Reset your Sidelight password',
    alreadyRegistered: 'You already have a Sidelight account',
  },
  enterCode: {
    one: 'Enter this code in the app within {{count}} minute.',
    other: 'Enter this code in the app within {{count}} minutes.',
  },
  alreadyRegistered: 'This email already has an account. Sign in with your password, or reset it in the app.',
  ignore: 'If you did not ask for this, you can ignore this email.',
};
