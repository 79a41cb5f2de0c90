import { Theme } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dateSchema } from '@daytile/domain/fields';
import { MAX_GALLERY_VIDEO_SEC } from '@daytile/domain/limits';
import type { MediaType } from '@daytile/domain/media-keys';

import { showToast } from '@/components/ui/show-toast';
import { useAccess } from '@/hooks/useAccess';
import { useCamera } from '@/hooks/useCamera';
import { useCaptureActions } from '@/hooks/useCaptureActions';
import type { CameraHandle } from '@/services/camera';
import { MAX_BATCH_MEDIA_COUNT } from '@/utils/entry-batch';
import type { RejectionReason } from '@/utils/media-source';

import { CaptureControls } from './CaptureControls';
import { PermissionSheet } from './PermissionSheet';
import { Viewfinder } from './Viewfinder';

export function CaptureScreen(): ReactElement {
  const { t } = useTranslation('capture');
  const insets = useSafeAreaInsets();
  const { hasAccess } = useAccess();
  const params = useLocalSearchParams<{ date?: string; replace?: string }>();
  const isReplacing = params.replace !== undefined;
  const [isMicrophonePromptOpen, setIsMicrophonePromptOpen] = useState(false);
  const cameraRef = useRef<CameraHandle>(null);
  const camera = useCamera(cameraRef);
  const actions = useCaptureActions({
    camera,
    date: dateSchema.safeParse(params.date).data ?? null,
    isReplacing,
    onAssetsRejected: showRejections,
  });

  function showRejections(reasons: RejectionReason[]): void {
    const sentences = [...new Set(reasons)].map((reason) =>
      t(`skipped.${reason}`, {
        count: reasons.filter((other) => other === reason).length,
        seconds: MAX_GALLERY_VIDEO_SEC,
        maxCount: MAX_BATCH_MEDIA_COUNT,
      }),
    );
    showToast({ message: sentences.join(' ') });
  }

  function changeMode(mode: MediaType): void {
    camera.setMode(mode);
    actions.clearError();
    setIsMicrophonePromptOpen(
      mode === 'video' && camera.microphonePermission.status === 'undetermined',
    );
  }

  function answerMicrophonePrompt(isAccepted: boolean): void {
    setIsMicrophonePromptOpen(false);
    if (isAccepted) camera.microphonePermission.request();
  }

  if (!hasAccess && !isReplacing) return <Redirect href="/plan-prompt" />;

  return (
    <YStack
      flex={1}
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
      backgroundColor="$mediaBackground"
    >
      <StatusBar style="light" />
      <Theme name="dark">
        <Viewfinder cameraRef={cameraRef} camera={camera} actions={actions} />
        <CaptureControls
          camera={camera}
          actions={actions}
          canSkipMedia={!isReplacing}
          onModeChange={changeMode}
        />
      </Theme>
      <PermissionSheet
        name="microphone"
        isOpen={isMicrophonePromptOpen}
        onAnswer={answerMicrophonePrompt}
      />
      <PermissionSheet
        name="location"
        isOpen={actions.locationPrompt.answer !== null}
        onAnswer={(isAccepted) => actions.locationPrompt.answer?.(isAccepted)}
      />
    </YStack>
  );
}
