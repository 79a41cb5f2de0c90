import { XStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryOption } from '@/components/pickers/CategoryOption';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCategories } from '@/hooks/useCategories';
import { useCategoryName } from '@/hooks/useCategoryName';

import { FilterPill } from './FilterPill';

export interface CategoryFilterProps {
  ledgerId: string;
  selectedIds: string[];
  onChange: (categoryIds: string[]) => void;
}

export function CategoryFilter({
  ledgerId,
  selectedIds,
  onChange,
}: CategoryFilterProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const categories = useCategories(ledgerId);
  const getCategoryName = useCategoryName();
  const [isOpen, setIsOpen] = useState(false);

  function toggleCategory(categoryId: string): void {
    const otherIds = selectedIds.filter((id) => id !== categoryId);
    onChange(selectedIds.includes(categoryId) ? otherIds : [...otherIds, categoryId]);
  }

  return (
    <>
      <FilterPill
        name={t('filters.category')}
        valueNames={categories.filter(({ id }) => selectedIds.includes(id)).map(getCategoryName)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('filters.category')}>
        <XStack flexWrap="wrap" rowGap="$1" marginHorizontal={-12}>
          {categories.map((category) => (
            <CategoryOption
              key={category.id}
              role="checkbox"
              category={category}
              isSelected={selectedIds.includes(category.id)}
              onPress={() => toggleCategory(category.id)}
            />
          ))}
        </XStack>
        <XStack gap="$2">
          <Button
            variant="neutral"
            label={t('common:actions.clear')}
            onPress={() => onChange([])}
            style={{ flex: 1 }}
          />
          <Button
            label={t('common:actions.done')}
            onPress={() => setIsOpen(false)}
            style={{ flex: 1 }}
          />
        </XStack>
      </Sheet>
    </>
  );
}
