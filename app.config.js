const { env } = process;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Standmark',
  slug: 'standmark',
  scheme: 'standmark',
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  extra: { apiUrl: env.API_URL, googleMapsKeys: { web: env.GOOGLE_MAPS_WEB_KEY } },
};
