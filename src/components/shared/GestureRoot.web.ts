// Gestures need no root on the web, and their library can stay out of the first bundle.
export { View as GestureRoot } from 'react-native';
