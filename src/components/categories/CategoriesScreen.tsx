import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { IconButton } from '@/components/ui/IconButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCategories } from '@/hooks/useCategories';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useLedgerName } from '@/hooks/useLedgerName';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation(['categories', 'common']);
  const account = useAccount();
  const ledger = useActiveLedger();
  const categories = useCategories(ledger.id);
  const getCategoryName = useCategoryName();
  const getLedgerName = useLedgerName();
  const [isReordering, setIsReordering] = useState(false);

  const reordering = useAsyncAction((categoryId: string, targetIndex: number) => {
    const categoryIds = categories.map(({ id }) => id).filter((id) => id !== categoryId);
    categoryIds.splice(targetIndex, 0, categoryId);
    return account.categories.reorderCategories(ledger.id, categoryIds);
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          trailing={
            <IconButton
              icon={isReordering ? Check : ArrowUpDown}
              label={t(isReordering ? 'common:actions.done' : 'reorder')}
              variant={isReordering ? 'accent' : 'card'}
              onPress={() => setIsReordering(!isReordering)}
            />
          }
        />
      }
      footer={
        <>
          {reordering.error && <InlineMessage tone="danger" message={reordering.error} />}
          <Button label={t('add')} icon={Plus} onPress={() => router.push('/categories/new')} />
        </>
      }
    >
      <ListSection title={getLedgerName(ledger)} footnote={t('footnote')}>
        {categories.map((category, index) => {
          const name = getCategoryName(category);
          const leading = <CategoryIcon category={category} />;
          return isReordering ? (
            <ListRow
              key={category.id}
              title={name}
              leading={leading}
              trailing={
                <XStack marginVertical={-8} marginRight={-8}>
                  <IconButton
                    icon={ChevronUp}
                    label={t('moveUp', { name })}
                    variant="plain"
                    disabled={index === 0}
                    onPress={() => reordering.run(category.id, index - 1)}
                  />
                  <IconButton
                    icon={ChevronDown}
                    label={t('moveDown', { name })}
                    variant="plain"
                    disabled={index === categories.length - 1}
                    onPress={() => reordering.run(category.id, index + 1)}
                  />
                </XStack>
              }
            />
          ) : (
            <ListRow
              key={category.id}
              title={name}
              leading={leading}
              value={category.defaultFixed ? t('common:fixed') : undefined}
              onPress={() => router.push(`/categories/${category.id}`)}
            />
          );
        })}
      </ListSection>
    </Screen>
  );
}
