import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CachedImage } from '../../../src/platform/phone/views/CachedImage';

const uri = 'https://rifqa.test/photo';

function renderImage(props) {
  render(<CachedImage uri={uri} accessibilityLabel="Maryam" {...props} />);
  return screen.getByLabelText('Maryam');
}

test('loads a public image through the disk cache', () => {
  const image = renderImage();
  expect(image.type).toBe('FastImageView');
  expect(image.props.source).toEqual({ uri, cache: 'immutable' });
});

test('loads a private image with the loader that obeys no-store', () => {
  const image = renderImage({ isPrivate: true });
  expect({ type: image.type, source: image.props.source }).toEqual(
    Platform.select({
      ios: { type: 'Image', source: { uri } },
      android: { type: 'FastImageView', source: { uri, cache: 'web' } },
    }),
  );
});

test('reports a load failure', () => {
  const onError = jest.fn();
  fireEvent(renderImage({ onError }), 'fastImageError', { nativeEvent: { error: '403' } });
  expect(onError).toHaveBeenCalledTimes(1);
});
