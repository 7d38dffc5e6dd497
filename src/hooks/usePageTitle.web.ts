import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { i18n } from '@i18n/index';

/** Names the page while its screen shows. A navigator's `title` option would render it all again. */
export function usePageTitle(title: string | undefined) {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (title === undefined) return;
    function name() {
      document.title = `${title} · ${i18n.t('appName')}`;
    }
    if (screen?.isFocused() !== false) name();
    return screen?.addListener('focus', name);
  }, [screen, title]);
}
