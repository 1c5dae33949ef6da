import Geolocation from '@react-native-community/geolocation';
import { createLocation } from '../../../src/platform/phone/location';

jest.useFakeTimers();

test("disables the library's own permission prompt", () => {
  createLocation();
  expect(Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
});

test('returns the coordinates', async () => {
  expect(await createLocation().getApproximatePosition()).toEqual({ lat: 53.8, lng: -1.55 });
});

test('rejects when the permission is denied', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce((onSuccess, onError) =>
    onError({ code: 1, message: 'Permission denied' }),
  );
  await expect(createLocation().getApproximatePosition()).rejects.toThrow('Permission denied');
});

test('rejects after 10 seconds when the library never calls back', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce(() => {});
  const position = createLocation().getApproximatePosition();
  jest.advanceTimersByTime(10_000);
  await expect(position).rejects.toThrow('No position within 10000 ms');
});
