import type { JSX, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

export const InputRoot = ({ children }: { children: ReactNode }): JSX.Element => (
  <GestureHandlerRootView>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);

/** Scrolls the focused field, and its error, clear of the keyboard. */
export const FieldScrollView = (props: ScrollViewProps): JSX.Element => (
  <KeyboardAwareScrollView bottomOffset={48} {...props} />
);

export const AboveKeyboard = ({ children }: { children: ReactNode }): JSX.Element => (
  <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
    {children}
  </KeyboardAvoidingView>
);
