import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MediaImage } from '@/components/expenses/MediaImage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useHandedOffMedia } from '@/hooks/useEntryHandoff';
import type { EntryModel } from '@/hooks/useEntryModel';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getCapturedMedia, getStoredMedia } from '@/utils/entry-draft';

import { MediaOptionsSheet, REPLACE_MEDIA_PATH } from './MediaOptionsSheet';

export interface MediaPreviewProps {
  model: EntryModel;
  caption?: string;
}

function OverlayMark({ children }: { children: ReactNode }): ReactElement {
  return (
    <XStack
      minWidth="$6"
      height="$6"
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor="$scrim"
    >
      {children}
    </XStack>
  );
}

export function MediaPreview({ model, caption }: MediaPreviewProps): ReactElement {
  const { draft, coordinates, compressionStatus } = model;
  const { t } = useTranslation('entry');
  useHandedOffMedia(model.store.getState().setMedia);
  const colors = useThemeColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const capturedMedia = getCapturedMedia(draft);
  const storedMedia = getStoredMedia(draft);
  const isUnreadable = compressionStatus === 'rejected';
  const hasOptions = draft.media !== null || coordinates !== null;
  const name = draft.media ? t(`media.options.${draft.media.type}`) : t('media.add');

  return (
    <>
      <Touchable
        label={[name, caption, coordinates && t('media.hasLocation')].filter(Boolean).join(', ')}
        onPress={() => (hasOptions ? setIsSheetOpen(true) : router.push(REPLACE_MEDIA_PATH))}
        style={[styles.tile, { backgroundColor: colors.card }]}
      >
        <YStack flex={1} alignItems="center" justifyContent="center" gap="$1.5" padding="$2">
          <Icon icon={isUnreadable ? ImageOff : Camera} size={24} color="textMuted" />
          {draft.media === null && (
            <AppText variant="caption" weight="medium" color="textMuted" align="center">
              {t('media.add')}
            </AppText>
          )}
        </YStack>
        {storedMedia && <MediaImage media={storedMedia} />}
        {capturedMedia && !isUnreadable && (
          <Image
            accessibilityLabel=""
            source={{ uri: capturedMedia.previewUri }}
            contentFit="cover"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        {caption !== undefined && (
          <XStack position="absolute" top="$2" left="$2">
            <OverlayMark>
              <AppText variant="micro" color="onFill" isTabular style={styles.caption}>
                {caption}
              </AppText>
            </OverlayMark>
          </XStack>
        )}
        <XStack position="absolute" left="$2" right="$2" bottom="$2" gap="$1">
          {coordinates && (
            <OverlayMark>
              <Icon icon={MapPin} size={13} color="onFill" />
            </OverlayMark>
          )}
          {draft.media?.type === 'video' && (
            <OverlayMark>
              {compressionStatus === 'pending' ? (
                <ActivityIndicator aria-label={t('media.preparing')} color={colors.onFill} />
              ) : (
                <Icon icon={Play} size={12} color="onFill" />
              )}
            </OverlayMark>
          )}
        </XStack>
      </Touchable>
      <MediaOptionsSheet model={model} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: '34%', borderRadius: RADII.card, overflow: 'hidden' },
  caption: { paddingHorizontal: 8 },
});
