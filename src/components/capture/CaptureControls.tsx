import { XStack, YStack } from '@tamagui/stacks';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MediaType } from '@daytile/domain/media-keys';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import type { Camera } from '@/hooks/useCamera';
import type { CaptureActions } from '@/hooks/useCaptureActions';
import { useThemeColors } from '@/hooks/useThemeColors';

import { ModeSwitch } from './ModeSwitch';
import { ShutterButton } from './ShutterButton';

const SIDE_BUTTON_SIZE = 52;

export interface CaptureControlsProps {
  camera: Camera;
  actions: CaptureActions;
  canSkipMedia: boolean;
  onModeChange: (mode: MediaType) => void;
}

export function CaptureControls({
  camera,
  actions,
  canSkipMedia,
  onModeChange,
}: CaptureControlsProps): ReactElement {
  const { t } = useTranslation('capture');
  const colors = useThemeColors();
  const { isBusy } = actions;

  return (
    <YStack gap="$3" paddingTop="$2.5" paddingBottom="$4">
      <ModeSwitch
        mode={camera.mode}
        disabled={isBusy || !camera.isAvailable}
        onChange={onModeChange}
      />
      <XStack alignItems="center">
        <YStack flex={1} flexBasis={0} alignItems="flex-start" paddingLeft="$8">
          <Touchable
            label={t('gallery')}
            disabled={isBusy}
            onPress={actions.pickFromGallery}
            style={[styles.gallery, { backgroundColor: colors.onFillSubtle }]}
          >
            <Icon icon={Images} size={24} color="onFill" />
          </Touchable>
        </YStack>
        <ShutterButton
          mode={camera.mode}
          isRecording={camera.isRecording}
          disabled={!camera.isRecording && (isBusy || !camera.isReady)}
          onPress={camera.isRecording ? camera.stopRecording : actions.captureFromCamera}
        />
        <YStack flex={1} flexBasis={0} alignItems="flex-end" paddingRight="$8">
          {canSkipMedia && (
            <Touchable
              label={t('noPhoto')}
              feedback="fade"
              disabled={isBusy}
              onPress={actions.skipMedia}
              style={styles.skip}
            >
              <AppText variant="callout" weight="semibold" color="onFill" align="right">
                {t('noPhoto')}
              </AppText>
            </Touchable>
          )}
        </YStack>
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  gallery: {
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
  },
  skip: { minWidth: SIDE_BUTTON_SIZE, minHeight: SIDE_BUTTON_SIZE, justifyContent: 'center' },
});
