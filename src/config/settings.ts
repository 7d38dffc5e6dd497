import Constants from 'expo-constants';
import { z } from 'zod';

const perPlatform = z
  .object({ web: z.string(), ios: z.string(), android: z.string() })
  .partial()
  .default({});

const schema = z.object({
  /** Empty on the web means the address that served the app. */
  apiUrl: z.string().default(''),
  googleClientIds: perPlatform,
  googleMapsKeys: perPlatform,
});

/** The app's settings, which `app.config.js` takes from the environment at build time. */
export const settings = schema.parse(Constants.expoConfig?.extra ?? {});
