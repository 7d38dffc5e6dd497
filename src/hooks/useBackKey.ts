import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Within a step flow, Android's Back goes one step back instead of dropping all the choices. */
export function useBackKey(onBack: (() => void) | undefined) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation?.isFocused()) return false;
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [navigation, onBack]);
}
