import type { Ref } from 'react';

import type { MediaType } from '@daytile/domain/media-keys';

export type CameraFacing = 'back' | 'front';

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
  /** Returns the URI of a temporary file, after `stopRecording` or `maxDurationSec`. */
  recordVideo(maxDurationSec: number): Promise<string>;
  stopRecording(): void;
}

/** The view fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  mode: MediaType;
  facing: CameraFacing;
  isFlashOn: boolean;
  isMuted: boolean;
  onReady: () => void;
  onError: () => void;
}
