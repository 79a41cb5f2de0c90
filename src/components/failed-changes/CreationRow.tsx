import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ICON_COLORS } from '@/constants/theme';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import type { Creation } from '@/sync/mutations';

export interface CreationRowProps {
  creation: Creation;
}

/** Reads only the mutation, because its ledger may have left the device. */
export function CreationRow({ creation }: CreationRowProps): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'failed' });
  const getCategoryName = useCategoryName();
  const { formatDate } = useDateFormatter();
  const { formatMoney } = useMoneyFormatter();

  switch (creation.type) {
    case 'expense.create': {
      const { date, note, amount, currency } = creation.row;
      const category = creation.category ?? undefined;
      return (
        <ListRow
          title={getCategoryName(category)}
          subtitle={[formatDate(date, 'fullShort'), note].filter(Boolean).join(' · ')}
          value={formatMoney(amount, currency)}
          leading={<CategoryIcon category={category} />}
        />
      );
    }
    case 'category.create':
      return (
        <ListRow
          title={creation.row.name}
          subtitle={t('category')}
          leading={<CategoryIcon category={creation.row} />}
        />
      );
    case 'rule.create':
      return (
        <ListRow
          title={creation.row.name}
          subtitle={t('rule')}
          value={formatMoney(creation.row.amount, creation.row.currency)}
          leading={<IconCircle icon={Repeat} color={ICON_COLORS.cyan} />}
        />
      );
    case 'settlement.create':
      return (
        <ListRow
          title={t('settlement')}
          subtitle={formatDate(creation.row.month, 'monthYear')}
          leading={<IconCircle icon={Scale} />}
        />
      );
  }
}
