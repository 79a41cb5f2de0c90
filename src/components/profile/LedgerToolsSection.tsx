import { getMonthOfDate } from '@daytile/domain/dates';
import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Repeat from 'lucide-react-native/icons/repeat';
import Shapes from 'lucide-react-native/icons/shapes';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ICON_COLORS } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useCategories } from '@/hooks/useCategories';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useMonthBudget } from '@/hooks/useMonthBudget';
import { useRules } from '@/hooks/useRules';
import { useToday } from '@/hooks/useToday';

export interface LedgerToolsSectionProps {
  ledger: Ledger;
  title: string;
}

export function LedgerToolsSection({ ledger, title }: LedgerToolsSectionProps): ReactElement {
  const { t } = useTranslation('profile');
  const { ledgers } = useAccount();
  const { formatMoney } = useMoneyFormatter();
  const ruleCount = useRules(ledger.id).length;
  const categoryCount = useCategories(ledger.id).length;
  const budget = useMonthBudget(ledger.id, getMonthOfDate(useToday()));

  function openTool(path: '/recurring' | '/categories' | '/budget' | '/import-export'): void {
    ledgers.setActiveLedger(ledger.id);
    router.push(path);
  }

  return (
    <ListSection title={title}>
      <ListRow
        title={t('recurring')}
        value={ruleCount > 0 ? String(ruleCount) : undefined}
        leading={<IconCircle icon={Repeat} color={ICON_COLORS.cyan} />}
        onPress={() => openTool('/recurring')}
      />
      <ListRow
        title={t('categories')}
        value={categoryCount > 0 ? String(categoryCount) : undefined}
        leading={<IconCircle icon={Shapes} color={ICON_COLORS.violet} />}
        onPress={() => openTool('/categories')}
      />
      <ListRow
        title={t('budget')}
        value={budget.amount === null ? undefined : formatMoney(budget.amount, ledger.currency)}
        leading={<IconCircle icon={Target} color={ICON_COLORS.green} />}
        onPress={() => openTool('/budget')}
      />
      <ListRow
        title={t('importExport')}
        leading={<IconCircle icon={ArrowDownUp} color={ICON_COLORS.orange} />}
        onPress={() => openTool('/import-export')}
      />
    </ListSection>
  );
}
