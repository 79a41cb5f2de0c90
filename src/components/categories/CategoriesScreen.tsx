import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import type { Category } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListFootnote, ListTitle } from '@/components/ui/ListCaption';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PAGE_MARGIN } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCategories } from '@/hooks/useCategories';
import { useLedgerName } from '@/hooks/useLedgerName';
import { CategoryRow } from './CategoryRow';

const DRAG_THRESHOLD = 10;
const DRAGGED_ROW_STYLE = { opacity: 1 };

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('categories');
  const account = useAccount();
  const ledger = useActiveLedger();
  const storedCategories = useCategories(ledger.id);
  const getLedgerName = useLedgerName();
  // Keeps a dropped row at its new index until the order is stored.
  const [reorderedCategories, setReorderedCategories] = useState<Category[] | null>(null);
  const categories = reorderedCategories ?? storedCategories;
  // Vertical only, so that the swipe back on iOS still works over the list.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    [],
  );

  const reordering = useAsyncAction((fromIndex: number, toIndex: number) => {
    const newCategories = reorderItems(categories, fromIndex, toIndex);
    const categoryIds = newCategories.map(({ id }) => id);
    setReorderedCategories(newCategories);
    return account.categories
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
      <ReorderableList
        data={categories}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CategoryRow
            category={item}
            isFirst={index === 0}
            isLast={index === categories.length - 1}
            onMove={(indexOffset) => reordering.run(index, index + indexOffset)}
          />
        )}
        onReorder={({ from, to }) => reordering.run(from, to)}
        panGesture={panGesture}
        cellAnimations={DRAGGED_ROW_STYLE}
        shouldUpdateActiveItem
        ListHeaderComponent={<ListTitle title={getLedgerName(ledger)} />}
        ListFooterComponent={<ListFootnote text={t('footnote')} />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ padding: PAGE_MARGIN, paddingTop: 4 }}
      />
    </Screen>
  );
}
