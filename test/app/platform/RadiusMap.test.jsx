import { render, screen } from '@testing-library/react-native';
import MapView, { Circle } from 'react-native-maps';
import { RadiusMap } from '../../../src/platform/phone/views/RadiusMap';

const getProps = type => screen.root.findByType(type).props;

beforeEach(() => {
  render(<RadiusMap center={{ lat: 60, lng: 10.75 }} radiusKm={111} accessibilityLabel="Oslo" />);
});

test('uses the Google provider', () => {
  expect(getProps(MapView).provider).toBe('google');
});

test('draws the radius in metres', () => {
  expect(getProps(Circle)).toMatchObject({
    center: { latitude: 60, longitude: 10.75 },
    radius: 111_000,
  });
});

test('fits the whole circle at a high latitude', () => {
  // At 60°, a diameter of 222 km spans 2° of latitude and 4° of longitude.
  const { region } = getProps(MapView);
  expect(region.latitudeDelta).toBeGreaterThan(2);
  expect(region.longitudeDelta).toBeGreaterThan(4);
});
