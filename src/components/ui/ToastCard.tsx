import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, PAGE_MARGIN, RADII, SHADOWS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ToastCardProps {
  message: string;
  tone?: 'info' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS = { info: Info, success: CircleCheck, danger: CircleAlert };

export function ToastCard({ message, tone = 'info', action }: ToastCardProps): ReactElement {
  const colors = useThemeColors();
  const isDanger = tone === 'danger';
  const foreground = isDanger ? 'onFill' : 'onInverse';

  return (
    <View style={[styles.card, { backgroundColor: isDanger ? colors.dangerFill : colors.inverse }]}>
      <Icon icon={TONE_ICONS[tone]} size={18} color={foreground} />
      <AppText
        role={isDanger ? 'alert' : 'status'}
        variant="callout"
        weight="medium"
        color={foreground}
        flex={1}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          feedback="fade"
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="callout" weight="bold" color={isDanger ? 'onFill' : 'accentOnInverse'}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.floating,
  },
  message: { paddingVertical: 14 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
