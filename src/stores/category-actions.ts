import { AppError } from '@/api/errors';
import type { Category } from '@/api/types';
import type { AccountContext } from '@/sync/context';
import { applyCategoryChanges } from '@/sync/overlay';

import type { CategoryActions } from './account';
import { pickChangedFields } from './changed-fields';

export function createCategoryActions({ queue, view, services }: AccountContext): CategoryActions {
  function requireCategory(ledgerId: string, id: string): Category {
    const category = view.getCategories(ledgerId).find((candidate) => candidate.id === id);
    if (!category) throw new AppError('category_not_found', `category ${id} was deleted`);
    return category;
  }

  return {
    async createCategory(ledgerId, fields) {
      const id = services.cryptography.createUuid();
      const sortOrder = (view.getCategories(ledgerId).at(-1)?.sortOrder ?? -1) + 1;
      const row = { ...fields, id, ledgerId, sortOrder, isOther: false, defaultKey: null };
      await queue.enqueue({ type: 'category.create', row });
      return id;
    },

    async updateCategory(ledgerId, id, fields) {
      const category = requireCategory(ledgerId, id);
      const changes = pickChangedFields(category, fields);
      if (Object.keys(changes).length === 0) return;
      await queue.enqueue({
        type: 'category.update',
        row: applyCategoryChanges(category, changes),
        changes,
      });
    },

    async deleteCategory(ledgerId, id) {
      await queue.enqueue({ type: 'category.delete', row: requireCategory(ledgerId, id) });
    },

    async reorderCategories(ledgerId, categoryIds) {
      await queue.enqueue({ type: 'category.reorder', ledgerId, categoryIds });
    },
  };
}
