import { XStack, YStack } from '@tamagui/stacks';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import type { Camera } from '@/hooks/useCamera';
import type { CaptureActions } from '@/hooks/useCaptureActions';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { CameraHandle } from '@/services/camera';
import { navigateBack } from '@/utils/navigation';

import { CameraUnavailable } from './CameraUnavailable';
import { VideoStatus } from './VideoStatus';

export interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  camera: Camera;
  actions: CaptureActions;
}

function CameraPreview({ cameraRef, camera, actions }: ViewfinderProps): ReactElement | null {
  const { CameraView, permissions } = useServices();
  const { status, request } = camera.permission;

  if (status === null) return null;
  if (camera.isAvailable) {
    return (
      <CameraView
        key={camera.sessionKey}
        ref={cameraRef}
        mode={camera.mode}
        facing={camera.facing}
        isFlashOn={camera.isFlashOn}
        isMuted={camera.isMuted}
        onReady={camera.markReady}
        onError={() => camera.setHasFailed(true)}
      />
    );
  }
  const deniedProps = { reason: 'denied', onResolve: permissions.openSettings } as const;
  const reasonProps = {
    undetermined: { reason: 'undetermined', onResolve: request },
    denied: deniedProps,
    blocked: deniedProps,
    granted: { reason: 'failed', onResolve: () => camera.setHasFailed(false) },
  } as const;
  return <CameraUnavailable {...reasonProps[status]} onPickFromGallery={actions.pickFromGallery} />;
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { camera, actions } = props;
  const { t } = useTranslation(['capture', 'common']);
  const colors = useThemeColors();
  const { isBusy } = actions;
  const isReadingMedia = isBusy && !camera.isRecording && actions.locationPrompt.answer === null;

  return (
    <YStack flex={1} overflow="hidden" borderRadius="$panel" backgroundColor="$card">
      <CameraPreview {...props} />
      {isReadingMedia && (
        <YStack position="absolute" inset={0} justifyContent="center" backgroundColor="$scrim">
          <ActivityIndicator aria-label={t('preparing')} size="large" color={colors.onFill} />
        </YStack>
      )}
      {!camera.isRecording && (
        <YStack position="absolute" top="$3.5" left="$3.5">
          <IconButton
            icon={X}
            label={t('common:actions.close')}
            variant="overlay"
            onPress={navigateBack}
          />
        </YStack>
      )}
      {camera.isAvailable && !isBusy && (
        <XStack position="absolute" top="$3.5" right="$3.5" gap="$2">
          <IconButton
            icon={camera.isFlashOn ? Zap : ZapOff}
            label={camera.isFlashOn ? t('turnFlashOff') : t('turnFlashOn')}
            variant="overlay"
            color={camera.isFlashOn ? 'gold' : 'onFill'}
            onPress={camera.toggleFlash}
          />
          <IconButton
            icon={SwitchCamera}
            label={t('flip')}
            variant="overlay"
            onPress={camera.toggleFacing}
          />
        </XStack>
      )}
      <YStack
        position="absolute"
        bottom="$3.5"
        left="$3.5"
        right="$3.5"
        gap="$2"
        pointerEvents="none"
      >
        {actions.error !== null && <InlineMessage tone="danger" message={actions.error} />}
        {camera.isAvailable && camera.mode === 'video' && (
          <VideoStatus isRecording={camera.isRecording} isMuted={camera.isMuted} />
        )}
      </YStack>
    </YStack>
  );
}
