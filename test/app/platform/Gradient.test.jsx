import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Gradient } from '../../../src/platform/phone/views/Gradient';

test('fills the padding too', () => {
  render(<Gradient testID="gradient" colors={['red', 'blue']} style={{ padding: 18 }} />);
  expect(screen.getByTestId('gradient')).toHaveStyle({ padding: 18 });
  expect(screen.UNSAFE_getByType(LinearGradient).props.style).toEqual(StyleSheet.absoluteFill);
});
