import { getCategoryName } from '@daytile/domain/categories';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface CategoryOptionProps {
  category: Category;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isCompact?: boolean;
  onPress: () => void;
}

export const CATEGORY_COLUMN_COUNT = 5;

export function CategoryOption({
  category,
  role,
  isSelected,
  isCompact = false,
  onPress,
}: CategoryOptionProps): ReactElement {
  const name = getCategoryName(category, useLanguage());
  const colors = useThemeColors();
  const { haptics } = useServices();
  return (
    <Touchable
      role={role}
      label={name}
      aria-checked={isSelected}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={styles.option}
    >
      <View
        style={[styles.ring, { borderColor: isSelected ? category.color : colors.transparent }]}
      >
        <CategoryIcon category={category} size={isCompact ? 38 : 48} isFilled={isSelected} />
      </View>
      <AppText
        variant="micro"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={!isCompact && styles.regularName}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    width: `${100 / CATEGORY_COLUMN_COUNT}%`,
    alignItems: 'center',
    gap: 1,
    paddingBottom: 5,
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.full },
  regularName: { fontSize: 12, lineHeight: 16 },
});
