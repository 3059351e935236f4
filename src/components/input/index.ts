// What phones need to follow gestures and stay clear of the keyboard. The web twin uses plain views.
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
