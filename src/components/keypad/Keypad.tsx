import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import { isOperatorKey, type KeypadKey } from '@/utils/keypad';

export interface KeypadProps {
  /** Selects the key left of 0: the decimal separator, else `000`. */
  hasDecimals: boolean;
  areOperatorsDisabled?: boolean;
  keyHeight: number;
  onKeyPress: (key: KeypadKey) => void;
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: () => void;
}

const UPPER_KEYS: KeypadKey[] = [
  '1',
  '2',
  '3',
  'backspace',
  '4',
  '5',
  '6',
  '+',
  '7',
  '8',
  '9',
  '-',
];
const KEY_ICONS: Partial<Record<KeypadKey, LucideIcon>> = {
  backspace: Delete,
  '+': Plus,
  '-': Minus,
};
const KEY_GAP = 6;

export function Keypad({
  hasDecimals,
  areOperatorsDisabled = false,
  keyHeight,
  onKeyPress,
  submitLabel,
  isSubmitting,
  onSubmit,
}: KeypadProps): ReactElement {
  const { t } = useTranslation('entry');
  const { haptics } = useServices();
  const { separators } = useMoneyFormatter();
  const colors = useThemeColors();
  const keys: KeypadKey[] = [...UPPER_KEYS, hasDecimals ? '.' : '000', '0'];
  const spokenNames: Partial<Record<KeypadKey, string>> = {
    backspace: t('keypad.backspace'),
    '+': t('keypad.plus'),
    '-': t('keypad.minus'),
    '.': t('keypad.separator'),
  };

  function handleKeyPress(key: KeypadKey): void {
    haptics.play('selection');
    onKeyPress(key);
  }

  return (
    <View role="group" aria-label={t('keypad.label')} style={styles.grid}>
      {keys.map((key) => {
        const icon = KEY_ICONS[key];
        return (
          <View key={key} style={styles.cell}>
            <Touchable
              label={spokenNames[key] ?? key}
              disabled={areOperatorsDisabled && isOperatorKey(key)}
              onPress={() => handleKeyPress(key)}
              onLongPress={key === 'backspace' ? () => handleKeyPress('clear') : undefined}
              style={[styles.key, { height: keyHeight, backgroundColor: colors.fill }]}
            >
              {icon ? (
                <Icon icon={icon} size={22} />
              ) : (
                <AppText variant="title" weight="medium" allowFontScaling={false}>
                  {key === '.' ? separators.decimal : key}
                </AppText>
              )}
            </Touchable>
          </View>
        );
      })}
      <View style={[styles.cell, styles.submitCell]}>
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={onSubmit}
          style={{ height: keyHeight, minHeight: keyHeight, paddingVertical: 0 }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_GAP / 2 },
  cell: { width: '25%', padding: KEY_GAP / 2 },
  submitCell: { width: '50%' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
});
