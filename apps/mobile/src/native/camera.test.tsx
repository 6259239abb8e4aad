import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { camera } from './camera';

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function CameraView({ ref, ...props }) {
    const picture = { uri: 'file:///cache/1.jpg', width: 4032, height: 3024, format: 'jpg' };
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => picture }));
    return <View testID="camera" {...props} />;
  }
  return { CameraView };
});

it('takes a picture', async () => {
  const ref = createRef();
  render(<camera.View ref={ref} isFlashOn={false} onReady={jest.fn()} />);

  expect(await ref.current.takePicture()).toEqual({ uri: 'file:///cache/1.jpg', width: 4032, height: 3024 });
});

it('turns the flash on', () => {
  render(<camera.View ref={createRef()} isFlashOn onReady={jest.fn()} />);

  expect(screen.getByTestId('camera').props.flash).toBe('on');
});

it('reports a camera that fails to start', () => {
  const onError = jest.fn();
  render(<camera.View ref={createRef()} isFlashOn={false} onReady={jest.fn()} onError={onError} />);

  screen.getByTestId('camera').props.onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});
