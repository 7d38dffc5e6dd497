import { lazy, Suspense, type ComponentType } from 'react';
import type { GoogleProps } from '../renderer';

// Without its code, Google's map never reports tiles, and the plain one stays.
const Loaded = lazy<ComponentType<GoogleProps>>(() =>
  import('./BrowserMap.web').then(
    ({ BrowserMap }) => ({ default: BrowserMap }),
    () => ({ default: () => null }),
  ),
);

export const GoogleMap = (props: GoogleProps) => (
  <Suspense>
    <Loaded {...props} />
  </Suspense>
);
