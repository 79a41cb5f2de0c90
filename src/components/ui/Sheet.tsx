import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { use, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, RADII } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { trackOpenSheet } from './openSheetStore';
import { IsSheetOpeningContext, RegisterSheetContext } from './sheet-context';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** False for rows that span the sheet's width. */
  isPadded?: boolean;
  /** Rendered at the app's root, so it cannot read the context of a screen or route. */
  children: ReactNode;
}

const ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };
const TOP_GAP = 24;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      style={[
        style,
        {
          backgroundColor: colors.card,
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
          pointerEvents: 'none',
        },
      ]}
    />
  );
}

/** Each opening mounts its own modal, so one that is still closing cannot cancel the next. */
function OpenSheet({
  onClose,
  title,
  isPadded = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isOpening, setIsOpening] = useState(true);
  const registerSheet = use(RegisterSheetContext);

  useAndroidBack(onClose);
  useLayoutEffect(() => registerSheet?.(), [registerSheet]);
  useLayoutEffect(() => trackOpenSheet(), []);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => modalRef.current && onClose()}
      onChange={() => setIsOpening(false)}
      stackBehavior="push"
      topInset={insets.top + TOP_GAP}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
        >
          <YStack
            alignSelf="center"
            width={36}
            height={4}
            marginTop="$2"
            borderRadius="$full"
            backgroundColor="$borderStrong"
          />
          <XStack alignItems="center" paddingLeft="$5" paddingRight="$2" paddingVertical="$1.5">
            <AppText role="heading" variant="subtitle" flex={1}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={t('actions.close')}
              variant="plain"
              color="textMuted"
              onPress={onClose}
            />
          </XStack>
          <YStack gap={isPadded ? '$4' : 0} paddingHorizontal={isPadded ? '$5' : '$1.5'}>
            <IsSheetOpeningContext value={isOpening}>{children}</IsSheetOpeningContext>
          </YStack>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** As high as its content, which scrolls when it exceeds the screen. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}
