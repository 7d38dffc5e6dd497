import { useWindowDimensions } from 'react-native';
import { sizes } from '@theme/tokens';

/** From here on the tabs are a side bar, lists sit beside their detail and sheets are dialogs. */
export const useIsWide = () => useWindowDimensions().width >= sizes.wideFrom;
