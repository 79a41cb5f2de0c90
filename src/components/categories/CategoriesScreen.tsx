import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCategories } from '@/hooks/useCategories';
import { useLedgerName } from '@/hooks/useLedgerName';
import { moveItem } from '@/utils/move-item';
import { CategoryList } from './CategoryList';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('categories');
  const account = useAccount();
  const ledger = useActiveLedger();
  const storedCategories = useCategories(ledger.id);
  const getLedgerName = useLedgerName();
  // Keeps a dropped row at its new index until the order is stored.
  const [reorderedCategories, setReorderedCategories] = useState<Category[] | null>(null);
  const categories = reorderedCategories ?? storedCategories;

  const reordering = useAsyncAction(async (categoryId: string, index: number) => {
    const category = categories.find(({ id }) => id === categoryId);
    if (!category) return;
    const newCategories = moveItem(categories, category, index);
    const categoryIds = newCategories.map(({ id }) => id);
    setReorderedCategories(newCategories);
    await account.categories
      .reorderCategories(ledger.id, categoryIds)
      .finally(() => setReorderedCategories(null));
  });

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('title')} />}
      footer={
        <>
          {reordering.error && <InlineMessage tone="danger" message={reordering.error} />}
          <Button label={t('add')} icon={Plus} onPress={() => router.push('/categories/new')} />
        </>
      }
    >
      <CategoryList title={getLedgerName(ledger)} categories={categories} onMove={reordering.run} />
    </Screen>
  );
}
