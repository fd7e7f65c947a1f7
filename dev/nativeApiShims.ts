/** Adds React Native APIs that the app calls and react-native-web lacks. */
import { Appearance } from 'react-native';

// It themes the keyboard and the native pickers, which the preview does not have.
Appearance.setColorScheme = () => {};
