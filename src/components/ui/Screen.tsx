import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_BUTTON_OVERLAP, PAGE_MARGIN } from '@/constants/theme';

export interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the content and rises with the keyboard. */
  footer?: ReactNode;
  /** False for a screen that fits or has its own list; its content then has no margins or gap. */
  isScrollable?: boolean;
  /** True inside the tabs, where the tab bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

const FOOTER_PADDING = 12;
const FOCUSED_FIELD_CLEARANCE = 40;

export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  // No tab has a text field, and keyboard tracking is slow to mount.
  const ContentScrollView = isTab ? ScrollView : KeyboardAwareScrollView;

  return (
    <YStack flex={1} backgroundColor="$background" paddingTop={insets.top}>
      {header}
      {isScrollable ? (
        <ContentScrollView
          bottomOffset={(footer ? footerHeight - bottomInset : 0) + FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          style={{ flex: 1 }}
          contentContainerStyle={{
            flexGrow: 1,
            gap: PAGE_MARGIN,
            paddingTop: 4,
            paddingHorizontal: PAGE_MARGIN,
            paddingBottom: contentInset + PAGE_MARGIN + (isTab ? ADD_BUTTON_OVERLAP : 0),
          }}
        >
          {children}
        </ContentScrollView>
      ) : (
        <YStack flex={1} paddingBottom={contentInset}>
          {children}
        </YStack>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <YStack
            gap="$2"
            paddingHorizontal="$page"
            paddingTop={FOOTER_PADDING}
            paddingBottom={bottomInset + FOOTER_PADDING}
            backgroundColor="$background"
          >
            {footer}
          </YStack>
        </KeyboardStickyView>
      )}
    </YStack>
  );
}
