import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '../camera';

function getUri(result: { uri: string } | undefined): string {
  if (result === undefined) throw new Error('camera returned no file');
  return result.uri;
}

export function NativeCameraView({
  ref,
  mode,
  facing,
  isFlashOn,
  isMuted,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => getUri(await cameraRef.current?.takePictureAsync()),
    recordVideo: async (maxDurationSec) =>
      getUri(await cameraRef.current?.recordAsync({ maxDuration: maxDurationSec, codec: 'avc1' })),
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  const isVideo = mode === 'video';
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode={isVideo ? 'video' : 'picture'}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      enableTorch={isVideo && isFlashOn}
      mute={isMuted}
      videoQuality="720p"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
