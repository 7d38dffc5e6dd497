import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { sizes } from '@theme/tokens';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** For the field's message, and for the main action that rides on the keyboard. */
const ROOM_UNDER_CARET = 3 * sizes.target;

/** Shrinks to the room that the keyboard leaves. */
export const AboveKeyboard = (props: ViewProps) => (
  <KeyboardAvoidingView automaticOffset behavior="padding" {...props} />
);

/** Scrolls the focused field out from under the keyboard. */
export const FieldScroll = ({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) => (
  <KeyboardAwareScrollView
    ref={ref as Ref<KeyboardAwareScrollViewRef>}
    bottomOffset={ROOM_UNDER_CARET}
    disableScrollOnKeyboardHide
    {...props}
  />
);
