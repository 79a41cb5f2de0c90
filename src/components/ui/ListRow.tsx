import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  subtitle?: string;
  /** Muted text at the right. */
  value?: string;
  /** The spoken name; title, subtitle and value by default. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio option with a check mark. */
  isSelected?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  leading,
  trailing,
  onPress,
  isSelected,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive && isSelected === undefined,
  disabled,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText weight="medium" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="callout" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isSelected && <Icon icon={Check} color="accent" strokeWidth={2.5} />}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
});
