import { canModifyRow } from '@daytile/domain/permissions';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Expense, Ledger } from '@/api/types';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { useExpenseActions } from '@/components/expenses/useExpenseActions';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SwipeableRow, type SwipeAction } from '@/components/ui/SwipeableRow';
import { ICON_COLORS } from '@/constants/theme';
import { useExpenseLabels } from '@/hooks/useExpenseLabels';
import { useProfile } from '@/hooks/useProfile';

export interface DayExpenseRowProps {
  expense: Expense;
  ledger: Ledger;
  isCover: boolean;
}

function listAvailableActions(actions: (SwipeAction | false | null)[]): SwipeAction[] {
  return actions.filter((action) => action !== false && action !== null);
}

/** A swipe offers the common actions; the menu offers all of them. */
export const DayExpenseRow = memo(function DayExpenseRow({
  expense,
  ledger,
  isCover,
}: DayExpenseRowProps): ReactElement {
  const { t } = useTranslation(['day', 'common']);
  const { deleteWithUndo, setDayCover } = useExpenseActions();
  const { categoryName, amount } = useExpenseLabels(expense);
  const canModify = canModifyRow(useProfile().id, expense, ledger);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = `${categoryName} · ${amount}`;
  const isVideo = expense.media?.type === 'video';

  const coverAction = !isCover && {
    label: t('setAsCover'),
    icon: Star,
    onPress: () => void setDayCover(expense),
  };
  const viewAction = expense.media && {
    label: t(isVideo ? 'playVideo' : 'viewPhoto'),
    icon: isVideo ? Play : ImageIcon,
    onPress: () => router.push(`/media/${expense.id}`),
  };
  const openAction = {
    label: t(canModify ? 'common:actions.edit' : 'open'),
    icon: Pencil,
    onPress: () => router.push(`/expenses/${expense.id}`),
  };
  const deleteAction = canModify && {
    label: t('common:actions.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => void deleteWithUndo(expense),
  };
  const menuActions = listAvailableActions([coverAction, viewAction, openAction, deleteAction]);

  return (
    <>
      <SwipeableRow
        actions={listAvailableActions([
          coverAction && { ...coverAction, label: t('coverAction') },
          deleteAction,
        ])}
      >
        <ExpenseRow
          expense={expense}
          onLongPress={() => setIsMenuOpen(true)}
          trailing={
            <IconButton
              icon={EllipsisVertical}
              label={t('moreActions', { name: title })}
              variant="plain"
              color="textMuted"
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      </SwipeableRow>
      <OptionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        options={menuActions.map(({ label, icon, isDestructive }, index) => ({
          value: index,
          label,
          isDestructive,
          leading: (
            <IconCircle icon={icon} size={36} color={isDestructive ? ICON_COLORS.red : undefined} />
          ),
        }))}
        onSelect={(index: number) => menuActions[index]?.onPress()}
      />
    </>
  );
});
