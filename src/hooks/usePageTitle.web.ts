import { useEffect } from 'react';

/** For a screen outside a navigator, which would otherwise set it. */
export function usePageTitle(title: string) {
  useEffect(() => {
    document.title = title;
  }, [title]);
}
