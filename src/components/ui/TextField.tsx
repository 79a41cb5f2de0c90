import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useThemeName } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADII } from '@/constants/theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IsSheetOpeningContext } from './sheet-context';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is then only spoken, as for a search field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  autoFocus = false,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const isDark = useThemeName() === 'dark';
  const sheet = useBottomSheetInternal(true);
  const isInSheet = sheet !== null;
  const [isFocused, setIsFocused] = useState(false);
  const backgroundColor = isInSheet ? colors.fill : colors.card;
  const focusColor = isFocused ? colors.accent : backgroundColor;
  const message = error || hint;
  const inputRef = useRef<TextInput>(null);
  const isSheetOpening = use(IsSheetOpeningContext);

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  // A keyboard that opens while the sheet slides in leaves the sheet at the wrong position.
  useEffect(() => {
    if (autoFocus && isInSheet && !isSheetOpening) inputRef.current?.focus();
  }, [autoFocus, isInSheet, isSheetOpening]);

  return (
    <YStack gap="$1.5">
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="textMuted" style={styles.caption}>
          {label}
        </AppText>
      )}
      <View
        style={[styles.box, { backgroundColor, borderColor: error ? colors.danger : focusColor }]}
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <TextInput
          ref={inputRef}
          autoFocus={autoFocus && !isInSheet}
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            // A sheet rises above the keyboard only while it has a target.
            const { target } = event.nativeEvent;
            sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          style={styles.caption}
        >
          {message}
        </AppText>
      ) : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADII.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
});
