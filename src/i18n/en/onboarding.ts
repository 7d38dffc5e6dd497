export const onboarding = {
  tagline: 'Forest work, from the order to the final assessment',
  signIn: {
    title: 'Sign in',
    google: 'Sign in with Google',
    hint: 'Signing in needs a connection. After that, Standmark works without one.',
  },
  welcome: 'Welcome, {{name}}',
  deactivated:
    'Your account has been deactivated. An admin can reactivate it, or you can join another company. Your unsent work stays on this device.',
  create: {
    title: 'Create company',
    hint: 'You become its admin',
    kind: 'We are a',
    kindHint: { contractor: 'We do the work', customer: 'We order the work' },
  },
  company: {
    name: 'Company name',
    businessId: 'Business ID',
    country: 'Country',
    modules: 'Modules',
    modulesHint: {
      contractor: 'The work that you do. Choose at least one.',
      customer: 'The work that you order. Choose at least one.',
    },
  },
  join: {
    title: 'Enter invite code',
    hint: 'Join a company that has invited you',
    code: 'Invite code',
    codeHint: 'The 8 characters that you got from the company’s admin',
    submit: 'Join company',
  },
  firstSync: {
    title: 'Getting your work',
    percent: '{{percent}} %',
    hint: 'Your company’s records are being copied to this device, so that they are there without a signal.',
    offline: 'This device has no connection. The copy goes on from here when it is back.',
    server: 'The server cannot be reached. The copy goes on from here when it answers.',
    storage: 'This device could not store the records. Free some space.',
  },
} as const;
