import { randomUUID } from 'node:crypto';
import { CATEGORY_COLORS, DEFAULT_CATEGORIES, getCategoryName } from '@daytile/domain/categories';
import { MAX_CATEGORY_COUNT, MAX_CATEGORY_NAME_LENGTH } from '@daytile/domain/limits';
import { foldText } from '@daytile/domain/text';
import type { Category } from '../categories/schemas';
import { memoize } from './memoize';
import type { ExpenseRecord } from './parsing/records';
import { truncateText } from './text';

export interface CategoryResolver {
  newCategories: Category[];
  /** `isOverLimit` when the row goes to Other because the ledger has no room for its category. */
  resolveCategory(record: ExpenseRecord): { category: Category; isOverLimit: boolean };
}

/** Money Manager puts an emoji before each of its default names. */
const LEADING_EMOJI =
  /^[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Variation_Selector}\p{Cf}\s]+/u;

export function createCategoryResolver(existingCategories: readonly Category[]): CategoryResolver {
  const otherCategory = existingCategories.find(({ isOther }) => isOther);
  if (!otherCategory) throw new Error('existingCategories has no category with isOther');
  const newCategories: Category[] = [];
  const categoriesByName = new Map(
    existingCategories.flatMap((category) => [
      [foldText(getCategoryName(category, 'en')), category],
      [foldText(getCategoryName(category, 'ko')), category],
    ]),
  );

  const foldName = memoize(foldText);
  const findCategory = (name: string): Category | undefined =>
    categoriesByName.get(foldName(name)) ??
    categoriesByName.get(foldName(name.replace(LEADING_EMOJI, '')));

  const addCategory = (name: string): Category | undefined => {
    const index = existingCategories.length + newCategories.length;
    if (index >= MAX_CATEGORY_COUNT) return undefined;
    const category: Category = {
      id: randomUUID(),
      ledgerId: otherCategory.ledgerId,
      name,
      defaultKey: null,
      color: CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? otherCategory.color,
      icon: DEFAULT_CATEGORIES.other.icon,
      defaultFixed: false,
      sortOrder: index,
      isOther: false,
    };
    newCategories.push(category);
    categoriesByName.set(foldText(name), category);
    return category;
  };

  return {
    newCategories,
    resolveCategory({ categoryName, subcategoryName }) {
      const name = truncateText(categoryName, MAX_CATEGORY_NAME_LENGTH);
      const subcategory = findCategory(subcategoryName);
      if (subcategory && !subcategory.isOther) return { category: subcategory, isOverLimit: false };
      const category = name === '' ? otherCategory : (findCategory(name) ?? addCategory(name));
      return { category: category ?? otherCategory, isOverLimit: !category };
    },
  };
}
