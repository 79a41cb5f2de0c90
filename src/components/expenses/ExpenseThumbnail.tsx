import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Expense } from '@/api/types';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { RADII } from '@/constants/theme';
import { useExpenseCategory } from '@/hooks/useExpenseCategory';
import { useThemeColors } from '@/hooks/useThemeColors';
import { MediaImage } from './MediaImage';

export interface ExpenseThumbnailProps {
  expense: Pick<Expense, 'ledgerId' | 'categoryId' | 'media'>;
  size?: number;
  radius?: number;
  /** Called once the photo has been drawn or has failed; never without one. */
  onSettled?: () => void;
}

/** The expense's photo, or its category's icon while there is none. */
export function ExpenseThumbnail({
  expense,
  size = 48,
  radius = RADII.thumbnail,
  onSettled,
}: ExpenseThumbnailProps): ReactElement {
  const colors = useThemeColors();
  const category = useExpenseCategory(expense);

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: radius, overflow: 'hidden' }}
    >
      <CategoryIcon category={category} size={size} radius={0} />
      {expense.media && <MediaImage media={expense.media} onSettled={onSettled} />}
      {expense.media?.type === 'video' && (
        <View style={[styles.videoMark, { backgroundColor: colors.scrim }]}>
          <Play size={9} color={colors.onFill} fill={colors.onFill} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  videoMark: { position: 'absolute', left: 4, bottom: 4, padding: 4, borderRadius: RADII.full },
});
