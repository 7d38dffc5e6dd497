import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes } from '@theme/tokens';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** For the field's message, and for the main action that rides on the keyboard. */
const ROOM_UNDER_CARET = 3 * sizes.target;

/** Shrinks to the room that the keyboard leaves. */
export const AboveKeyboard = (props: ViewProps) => (
  <KeyboardAvoidingView automaticOffset behavior="padding" {...props} />
);

/** Scrolls the focused field out from under the keyboard. */
export const FieldScroll = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={ROOM_UNDER_CARET} disableScrollOnKeyboardHide {...props} />
);
