import { foldText } from './text';

/** Names of lucide icons. */
export const CATEGORY_ICONS = [
  'utensils',
  'coffee',
  'shopping-cart',
  'train-front',
  'shopping-bag',
  'house',
  'zap',
  'heart-pulse',
  'ticket',
  'ellipsis',
  'car',
  'fuel',
  'plane',
  'bike',
  'shirt',
  'gift',
  'baby',
  'paw-print',
  'graduation-cap',
  'book-open',
  'dumbbell',
  'scissors',
  'smartphone',
  'wifi',
  'gamepad-2',
  'music',
  'wine',
  'sofa',
  'wrench',
  'piggy-bank',
] as const;

export type CategoryIconName = (typeof CATEGORY_ICONS)[number];

export const DEFAULT_CATEGORY_KEYS = [
  'food',
  'cafe',
  'groceries',
  'transport',
  'shopping',
  'housing',
  'bills',
  'health',
  'fun',
  'other',
] as const;

export type DefaultCategoryKey = (typeof DEFAULT_CATEGORY_KEYS)[number];

interface DefaultCategory {
  names: { en: string; ko: string };
  color: string;
  icon: CategoryIconName;
  defaultFixed: boolean;
}

/** A ledger stores the English name; each member sees their own language until it is renamed. */
export const DEFAULT_CATEGORIES: Record<DefaultCategoryKey, DefaultCategory> = {
  food: {
    names: { en: 'Food', ko: '식비' },
    color: '#10B981',
    icon: 'utensils',
    defaultFixed: false,
  },
  cafe: {
    names: { en: 'Café', ko: '카페' },
    color: '#D97706',
    icon: 'coffee',
    defaultFixed: false,
  },
  groceries: {
    names: { en: 'Groceries', ko: '장보기' },
    color: '#65A30D',
    icon: 'shopping-cart',
    defaultFixed: false,
  },
  transport: {
    names: { en: 'Transport', ko: '교통' },
    color: '#3B82F6',
    icon: 'train-front',
    defaultFixed: false,
  },
  shopping: {
    names: { en: 'Shopping', ko: '쇼핑' },
    color: '#EC4899',
    icon: 'shopping-bag',
    defaultFixed: false,
  },
  housing: {
    names: { en: 'Housing', ko: '주거' },
    color: '#06B6D4',
    icon: 'house',
    defaultFixed: true,
  },
  bills: {
    names: { en: 'Bills', ko: '공과금' },
    color: '#8B5CF6',
    icon: 'zap',
    defaultFixed: true,
  },
  health: {
    names: { en: 'Health', ko: '건강' },
    color: '#EF4444',
    icon: 'heart-pulse',
    defaultFixed: false,
  },
  fun: { names: { en: 'Fun', ko: '여가' }, color: '#F97316', icon: 'ticket', defaultFixed: false },
  other: {
    names: { en: 'Other', ko: '기타' },
    color: '#6B7280',
    icon: 'ellipsis',
    defaultFixed: false,
  },
};

export const CATEGORY_COLORS = [
  '#EF4444',
  '#F97316',
  '#D97706',
  '#65A30D',
  '#10B981',
  '#0D9488',
  '#06B6D4',
  '#3B82F6',
  '#6366F1',
  '#8B5CF6',
  '#EC4899',
  '#6B7280',
] as const;

interface NamedCategory {
  name: string;
  defaultKey: DefaultCategoryKey | null;
}

export function getCategoryName(
  { name, defaultKey }: NamedCategory,
  language: 'en' | 'ko',
): string {
  return defaultKey ? DEFAULT_CATEGORIES[defaultKey].names[language] : name;
}

/** Ignores case and accents, and knows a default category by its name in either language. */
export function findCategoryByName<T extends NamedCategory>(
  categories: readonly T[],
  name: string,
): T | undefined {
  const foldedName = foldText(name);
  return categories.find(
    (category) =>
      foldText(getCategoryName(category, 'en')) === foldedName ||
      foldText(getCategoryName(category, 'ko')) === foldedName,
  );
}

/** The category that an expense takes in another ledger: the one of the same name, else Other. */
export function findCounterpartCategory<T extends NamedCategory & { isOther: boolean }>(
  targetCategories: readonly T[],
  source: NamedCategory | undefined,
): T | undefined {
  return (
    (source && findCategoryByName(targetCategories, source.name)) ??
    targetCategories.find(({ isOther }) => isOther)
  );
}

/** A default category stays translated while `name` is its default name in some language. */
export function renameCategory(
  { name: currentName, defaultKey }: NamedCategory,
  name: string | undefined,
): NamedCategory {
  const defaultNames = defaultKey ? Object.values(DEFAULT_CATEGORIES[defaultKey].names) : [];
  const isRenamed = name !== undefined && !defaultNames.includes(name);
  return isRenamed ? { name, defaultKey: null } : { name: currentName, defaultKey };
}

/** Categories that `categoryIds` omits, such as another member's new one, follow in their old order. */
export function applyCategoryOrder<T extends { id: string; sortOrder: number }>(
  categories: readonly T[],
  categoryIds: readonly string[],
): T[] {
  function getRank({ id, sortOrder }: T): number {
    return categoryIds.includes(id) ? categoryIds.indexOf(id) : categoryIds.length + sortOrder;
  }
  return [...categories]
    .sort((left, right) => getRank(left) - getRank(right))
    .map((category, sortOrder) => ({ ...category, sortOrder }));
}
