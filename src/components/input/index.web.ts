// A browser does all this itself, and the libraries would double the code loaded at start.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as GestureHandlerRootView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
  ScrollView as KeyboardAwareScrollView,
} from 'react-native';
