import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSection } from '@/components/ui/ListSection';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';

export interface SwatchGridProps<Value extends string> {
  title: string;
  options: readonly Value[];
  value: string;
  ringColor: string;
  getLabel: (option: Value) => string;
  renderOption: (option: Value) => ReactNode;
  onChange: (value: Value) => void;
}

export const SWATCH_SIZE = 36;

export function SwatchGrid<Value extends string>({
  title,
  options,
  value,
  ringColor,
  getLabel,
  renderOption,
  onChange,
}: SwatchGridProps<Value>): ReactElement {
  return (
    <ListSection title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={getLabel(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.cell}
          >
            <View style={[styles.ring, option === value && { borderColor: ringColor }]}>
              {renderOption(option)}
            </View>
          </Touchable>
        ))}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 3 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.full },
});
