import { StyleSheet } from 'react-native';
import { listVisibleElements } from './launchApp';

const KEYBOARD_CONTAINERS = ['KeyboardAvoidingView', 'KeyboardAwareScrollView'];

/** Returns the largest margin or padding on `side`, which is Top or Bottom. */
export function getLargestSpacing(side) {
  const spacings = listVisibleElements().flatMap(({ props }) => {
    const style = StyleSheet.flatten([props.style, props.contentContainerStyle]);
    return [style[`margin${side}`], style[`padding${side}`]];
  });
  return Math.max(...spacings.filter(Number.isFinite));
}

const avoidsKeyboard = ({ type, parent }) =>
  KEYBOARD_CONTAINERS.includes(type) || (parent !== null && avoidsKeyboard(parent));

export const countInputsAboveKeyboard = () =>
  listVisibleElements().filter(element => element.type === 'TextInput' && avoidsKeyboard(element))
    .length;
