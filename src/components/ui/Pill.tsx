import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { CONTROL_COLORS, type ControlVariant } from './control-colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface PillProps {
  text: string;
  /** The spoken name; `text` by default. */
  label?: string;
  onPress: () => void;
  variant?: ControlVariant;
  /** `small` is drawn 36 points high inside the same 44-point target. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  leading?: ReactNode;
  hasChevron?: boolean;
  /** Makes the pill a toggle chip. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function Pill({
  text,
  label = text,
  onPress,
  variant = 'card',
  size = 'regular',
  icon,
  leading,
  hasChevron = false,
  isSelected,
  disabled,
}: PillProps): ReactElement {
  const colors = useThemeColors();
  const { background, foreground } = CONTROL_COLORS[isSelected ? 'accent' : variant];

  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          { backgroundColor: colors[background] },
          leading !== undefined && styles.withLeading,
          hasChevron && styles.withChevron,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <AppText
          variant={size === 'small' ? 'label' : 'callout'}
          weight="semibold"
          color={foreground}
          numberOfLines={1}
        >
          {text}
        </AppText>
        {hasChevron && <Icon icon={ChevronDown} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', flexShrink: 1, maxWidth: '100%' },
  pill: { flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: RADII.full },
  regular: { minHeight: MIN_TARGET_SIZE, paddingLeft: 16, paddingRight: 16 },
  small: { minHeight: 36, paddingLeft: 14, paddingRight: 14 },
  withLeading: { paddingLeft: 8 },
  withChevron: { paddingRight: 12 },
});
