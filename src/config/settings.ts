import Constants from 'expo-constants';
import { z } from 'zod';
import { pageOrigin } from './pageOrigin';

const perPlatform = z
  .object({ web: z.string(), ios: z.string(), android: z.string() })
  .partial()
  .default({});

const schema = z.object({
  /** Empty on the web means the address that served the app. */
  apiUrl: z.string().default(''),
  appId: z.string().default(''),
  googleClientIds: perPlatform,
  googleMapsKeys: perPlatform,
});

/** The app's settings, which `app.config.js` takes from the environment at build time. */
export const settings = schema.parse(Constants.expoConfig?.extra ?? {});

/** The page's or the API's address, if it is not https. A phone without an address gives ''. */
export const insecureAddress = (apiUrl: string, origin = pageOrigin) =>
  (origin ? [origin, apiUrl || origin] : [apiUrl]).find((url) => !/^https:\/\//i.test(url));
