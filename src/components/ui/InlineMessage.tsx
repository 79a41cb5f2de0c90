import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { MIN_TARGET_SIZE, TONE_COLORS, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface InlineMessageProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function InlineMessage({
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
}: InlineMessageProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <XStack
      alignItems="center"
      gap="$2.5"
      minHeight="$target"
      paddingHorizontal="$3.5"
      borderRadius="$button"
      backgroundColor={`$${background}`}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <AppText
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live={tone === 'danger' ? 'polite' : undefined}
        variant="label"
        weight="medium"
        flex={1}
        style={{ paddingVertical: 12 }}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          feedback="fade"
          onPress={() => action.onPress()}
          style={{
            minHeight: MIN_TARGET_SIZE,
            minWidth: MIN_TARGET_SIZE,
            maxWidth: '40%',
            justifyContent: 'center',
          }}
        >
          <AppText variant="label" color={foreground} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </XStack>
  );
}
