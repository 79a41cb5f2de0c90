import { type RefObject, useState } from 'react';

import { MAX_RECORDED_VIDEO_SEC } from '@daytile/domain/limits';
import type { MediaType } from '@daytile/domain/media-keys';

import type { CameraFacing, CameraHandle } from '@/services/camera';

import { type Permission, usePermission } from './usePermission';

export interface Camera {
  mode: MediaType;
  facing: CameraFacing;
  isFlashOn: boolean;
  isMuted: boolean;
  /** Permission is granted and the view has not failed. */
  isAvailable: boolean;
  isReady: boolean;
  isRecording: boolean;
  hasFailed: boolean;
  /** Changes when the view must remount: iOS reports readiness only once for each mount. */
  sessionKey: string;
  permission: Permission;
  microphonePermission: Permission;
  setMode(mode: MediaType): void;
  toggleFacing(): void;
  toggleFlash(): void;
  setHasFailed(hasFailed: boolean): void;
  markReady(): void;
  /** Returns the file's URI; a video's arrives when the recording ends. */
  captureFile(): Promise<string>;
  stopRecording(): void;
}

export function useCamera(handleRef: RefObject<CameraHandle | null>): Camera {
  const permission = usePermission('camera');
  const microphonePermission = usePermission('microphone');
  const [mode, setMode] = useState<MediaType>('photo');
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isRecording, setIsRecording] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [readySessionKey, setReadySessionKey] = useState<string | null>(null);

  const isAvailable = permission.status === 'granted' && !hasFailed;
  const isMuted = mode === 'photo' || microphonePermission.status !== 'granted';
  const sessionKey = `${mode}/${facing}/${isMuted}`;

  async function captureFile(): Promise<string> {
    const handle = handleRef.current;
    if (handle === null) throw new Error('captureFile requires a mounted CameraView');
    if (mode === 'photo') return handle.takePhoto();
    setIsRecording(true);
    return handle.recordVideo(MAX_RECORDED_VIDEO_SEC).finally(() => setIsRecording(false));
  }

  return {
    mode,
    facing,
    isFlashOn,
    isMuted,
    isAvailable,
    isReady: isAvailable && readySessionKey === sessionKey,
    isRecording,
    hasFailed,
    sessionKey,
    permission,
    microphonePermission,
    setMode,
    toggleFacing: () => setFacing(facing === 'back' ? 'front' : 'back'),
    toggleFlash: () => setIsFlashOn(!isFlashOn),
    setHasFailed,
    markReady: () => setReadySessionKey(sessionKey),
    captureFile,
    stopRecording: () => handleRef.current?.stopRecording(),
  };
}
