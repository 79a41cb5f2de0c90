import { DEFAULT_CATEGORIES, getCategoryName } from '@daytile/domain/categories';
import { useCallback } from 'react';
import type { Category } from '@/api/types';
import { useLanguage } from './useLanguage';

/** A category that no longer exists is named Other, where its expenses go. */
export function useCategoryName(): (
  category: Pick<Category, 'name' | 'defaultKey'> | undefined,
) => string {
  const language = useLanguage();
  return useCallback(
    (category) =>
      category ? getCategoryName(category, language) : DEFAULT_CATEGORIES.other.names[language],
    [language],
  );
}
