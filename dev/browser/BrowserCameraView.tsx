import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraViewProps } from '@/services/camera';

import { captureFrame } from './video-frames';

function recordVideo(recorder: MediaRecorder, maxDurationSec: number): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => recorder.stop(), maxDurationSec * millisecondsInSecond);
    recorder.onerror = reject;
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      resolve(URL.createObjectURL(data));
    };
    recorder.start();
  });
}

/** expo-camera cannot record in a browser. */
export function BrowserCameraView({
  ref,
  facing,
  isMuted,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamRequest = navigator.mediaDevices.getUserMedia({
      video: { facingMode: facing === 'front' ? 'user' : 'environment', width: 1280, height: 720 },
      audio: !isMuted,
    });
    streamRequest.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
        recorderRef.current = new MediaRecorder(stream, { mimeType: 'video/mp4' });
      },
      () => reportError(),
    );
    return () => {
      streamRequest.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
    };
  }, [facing, isMuted]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (videoRef.current === null) throw new Error('takePhoto requires a mounted camera');
      return captureFrame(videoRef.current);
    },
    async recordVideo(maxDurationSec) {
      if (recorderRef.current === null) throw new Error('recordVideo requires a camera stream');
      return recordVideo(recorderRef.current, maxDurationSec);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
