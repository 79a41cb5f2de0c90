import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { KeypadKey } from '@/utils/keypad';

export interface KeypadButtonProps {
  keypadKey: KeypadKey;
  label: string;
  height: number;
  disabled: boolean;
  onKeyPress: (key: KeypadKey) => void;
}

const KEY_ICONS: Partial<Record<KeypadKey, LucideIcon>> = {
  backspace: Delete,
  '+': Plus,
  '-': Minus,
};

export const KeypadButton = memo(function KeypadButton({
  keypadKey,
  label,
  height,
  disabled,
  onKeyPress,
}: KeypadButtonProps): ReactElement {
  const { haptics } = useServices();
  const { separators } = useMoneyFormatter();
  const colors = useThemeColors();
  const icon = KEY_ICONS[keypadKey];

  function handleKeyPress(key: KeypadKey): void {
    haptics.play('selection');
    onKeyPress(key);
  }

  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => handleKeyPress(keypadKey)}
      onLongPress={keypadKey === 'backspace' ? () => handleKeyPress('clear') : undefined}
      style={[styles.key, { height, backgroundColor: colors.fill }]}
    >
      {icon ? (
        <Icon icon={icon} size={22} />
      ) : (
        <AppText variant="title" weight="medium" allowFontScaling={false}>
          {keypadKey === '.' ? separators.decimal : keypadKey}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
});
