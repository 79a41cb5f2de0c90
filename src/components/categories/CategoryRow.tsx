import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '@/api/types';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { ListRow } from '@/components/ui/ListRow';
import { useCategoryName } from '@/hooks/useCategoryName';

export interface CategoryRowProps {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: -1 | 1) => void;
}

const HANDLE_CLEARANCE = 22;

export function CategoryRow({ category, isFirst, isLast, onMove }: CategoryRowProps): ReactElement {
  const { t } = useTranslation(['categories', 'common']);
  const getCategoryName = useCategoryName();
  const name = getCategoryName(category);
  const moveActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: t('moveUp', { name }) }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('moveDown', { name }) }]),
  ];

  return (
    <ListRow
      title={name}
      leading={<CategoryIcon category={category} />}
      value={category.defaultFixed ? t('common:fixed') : undefined}
      trailing={<View width={HANDLE_CLEARANCE} />}
      onPress={() => router.push(`/categories/${category.id}`)}
      accessibilityActions={moveActions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
    />
  );
}
