export const signIn = {
  notSetUp:
    'Google sign-in is not set up in this copy of Standmark. Tell whoever runs it that the client id is missing.',
  insecure: {
    title: 'This connection is not secure',
    message: 'Standmark sends data only to an https address, and {{address}} is not one.',
    missing: 'This copy of Standmark was built without the address of its server.',
    hint: 'Nothing has been sent. Ask whoever runs Standmark for your company for the right address or app.',
  },
} as const;
