import { findCategoryByName } from '@daytile/domain/categories';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCategories } from '@/hooks/useCategories';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfile } from '@/hooks/useProfile';
import { pickChangedFields } from '@/stores/changed-fields';
import type { CategoryFields } from '@/sync/mutations';
import { navigateBack } from '@/utils/navigation';
import { CategoryForm } from './CategoryForm';

const NEW_CATEGORY: CategoryFields = {
  name: '',
  color: '#0D9488',
  icon: 'gift',
  defaultFixed: false,
};

/** Creates a category when the route has no `id`. */
export function CategoryScreen(): ReactElement {
  const { t } = useTranslation(['categories', 'common']);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const account = useAccount();
  const ledger = useActiveLedger();
  const isOwner = useProfile().id === ledger.ownerId;
  const categories = useCategories(ledger.id);
  const category = categories.find((candidate) => candidate.id === id);
  const getCategoryName = useCategoryName();
  const [isDeleting, setIsDeleting] = useState(false);
  const [initialFields] = useState<CategoryFields>(
    category
      ? {
          name: getCategoryName(category),
          color: category.color,
          icon: category.icon,
          defaultFixed: category.defaultFixed,
        }
      : NEW_CATEGORY,
  );
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: initialFields });
  const discardGuard = useDiscardGuard(formState.isDirty);

  function leaveScreen(): void {
    discardGuard.release();
    navigateBack();
  }

  const saving = useAsyncAction(
    handleSubmit(async (values) => {
      const fields = { ...values, name: values.name.trim() };
      const otherCategories = categories.filter((candidate) => candidate !== category);
      if (fields.name !== initialFields.name && findCategoryByName(otherCategories, fields.name)) {
        setError('name', { message: t('nameTaken') }, { shouldFocus: true });
        return;
      }
      if (id === undefined) await account.categories.createCategory(ledger.id, fields);
      else
        await account.categories.updateCategory(
          ledger.id,
          id,
          pickChangedFields(initialFields, fields),
        );
      leaveScreen();
    }),
  );

  if (id !== undefined && !category && !isDeleting) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          illustration="search"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </Screen>
    );
  }

  const canDelete = category && isOwner && !category.isOther;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(id === undefined ? 'newTitle' : 'editTitle')}
          trailing={
            canDelete && (
              <IconButton
                icon={Trash}
                label={t('delete.action')}
                color="danger"
                onPress={() => setIsDeleting(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {saving.error && <InlineMessage tone="danger" message={saving.error} />}
          <Button
            label={t('common:actions.save')}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
        </>
      }
    >
      <CategoryForm control={control} />
      <DiscardSheet
        guard={discardGuard}
        title={t('discard.title')}
        message={t('discard.message')}
      />
      {id !== undefined && (
        <ConfirmActionSheet
          isOpen={isDeleting}
          onClose={() => setIsDeleting(false)}
          title={t('delete.title', { name: initialFields.name })}
          message={t('delete.message', {
            otherName: getCategoryName(categories.find(({ isOther }) => isOther)),
          })}
          confirmLabel={t('common:actions.delete')}
          action={() => account.categories.deleteCategory(ledger.id, id).then(leaveScreen)}
        />
      )}
    </Screen>
  );
}
