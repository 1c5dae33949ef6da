// React Native APIs that react-native-web lacks. Libraries read them while they load, so the
// entry point imports this file first.
import { I18nManager, TextInput } from 'react-native';
import { RIGHT_TO_LEFT_FLAG } from './adapters/device.js';
import { phoneStores } from './currentPhone.js';

I18nManager.isRTL = phoneStores.flags.getFlag(RIGHT_TO_LEFT_FLAG);
I18nManager.getConstants = () => ({ isRTL: I18nManager.isRTL });

TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
