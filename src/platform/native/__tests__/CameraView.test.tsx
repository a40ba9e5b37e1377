import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-camera-kit';

import type { CameraHandle } from '../../photos';
import { CameraView } from '../CameraView';

const mockCapture = jest.fn();

jest.mock('react-native-camera-kit', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  return {
    CameraType: { Back: 'back' },
    Camera: class extends Component {
      capture = mockCapture;
      override render() {
        return null;
      }
    },
  };
});

function renderCamera(onError = jest.fn()) {
  const ref = createRef<CameraHandle>();
  render(<CameraView ref={ref} onError={onError} />);
  return ref.current;
}

it('resolves to the URI of the captured file', async () => {
  mockCapture.mockResolvedValue({ uri: 'file:///tmp/shot.jpg' });

  expect(await renderCamera()?.capturePhoto()).toBe('file:///tmp/shot.jpg');
});

it('rejects when the capture fails', async () => {
  mockCapture.mockRejectedValue(new Error('Camera is closed'));

  await expect(renderCamera()?.capturePhoto()).rejects.toThrow('closed');
});

it('reports an error of the camera', () => {
  const onError = jest.fn();
  renderCamera(onError);

  fireEvent(screen.UNSAFE_getByType(Camera), 'error');

  expect(onError).toHaveBeenCalledTimes(1);
});
