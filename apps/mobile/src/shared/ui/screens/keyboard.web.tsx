// A browser makes room for its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardRoot } from 'react';
export { ScrollView as FieldScroller } from 'react-native';
