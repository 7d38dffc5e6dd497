import { Platform } from 'react-native';

/**
 * For a view or text that holds nothing positioned. On the web each would otherwise be a layer of its
 * own, which the browser paints and hit-tests apart from the rest.
 */
export const unlayered = Platform.select<object>({ web: { position: 'static', zIndex: 'auto' } });
