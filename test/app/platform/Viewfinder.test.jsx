import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { Viewfinder } from '../../../src/platform/phone/views/Viewfinder';
import { photoOutput } from '../support/mocks/camera';

const ref = createRef();
const onReady = jest.fn();
const onError = jest.fn();

function changeAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  AppState.currentState = state;
  act(() => listener(state));
}

beforeEach(() => {
  AppState.currentState = 'active';
  render(<Viewfinder ref={ref} facing="front" onReady={onReady} onError={onError} />);
});

test('starts the requested camera', () => {
  expect(screen.root.props).toMatchObject({
    device: 'front',
    isActive: true,
    onStarted: onReady,
    onError,
  });
});

test('returns a capture as a file URI', async () => {
  expect(await ref.current.capturePhoto()).toEqual({
    uri: 'file:///temporary/VisionCamera_1.jpg',
    mimeType: 'image/jpeg',
  });
});

test('rejects when the capture fails', async () => {
  photoOutput.capturePhotoToFile.mockRejectedValueOnce(new Error('Camera is closed'));
  await expect(ref.current.capturePhoto()).rejects.toThrow('Camera is closed');
});

test('releases the camera in the background', () => {
  changeAppState('background');
  expect(screen.root.props.isActive).toBe(false);
});

test('resumes the camera in the foreground', () => {
  changeAppState('background');
  changeAppState('active');
  expect(screen.root.props.isActive).toBe(true);
});
