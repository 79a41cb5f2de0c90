import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { isOperatorKey, type KeypadKey } from '@/utils/keypad';

import { KeypadButton } from './KeypadButton';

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
  const keys: KeypadKey[] = [...UPPER_KEYS, hasDecimals ? '.' : '000', '0'];
  const spokenNames: Partial<Record<KeypadKey, string>> = {
    backspace: t('keypad.backspace'),
    '+': t('keypad.plus'),
    '-': t('keypad.minus'),
    '.': t('keypad.separator'),
  };

  return (
    <View role="group" aria-label={t('keypad.label')} style={styles.grid}>
      {keys.map((key) => (
        <View key={key} style={styles.cell}>
          <KeypadButton
            keypadKey={key}
            label={spokenNames[key] ?? key}
            height={keyHeight}
            disabled={areOperatorsDisabled && isOperatorKey(key)}
            onKeyPress={onKeyPress}
          />
        </View>
      ))}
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
});
