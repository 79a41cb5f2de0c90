import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger, Recurring } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { PAGE_MARGIN } from '@/constants/theme';
import { RULE_STATUSES, type ScheduledRule } from '@/utils/recurring-rules';

import { RuleRow } from './RuleRow';

export interface RuleListProps {
  scheduledRules: readonly ScheduledRule<Recurring>[];
  ledger: Ledger;
  /** Scrolls with the list. */
  header: ReactElement;
  onDelete: (rule: Recurring) => void;
}

/** One card per status, virtualised, for a `Screen` that does not scroll. */
export function RuleList({
  scheduledRules,
  ledger,
  header,
  onDelete,
}: RuleListProps): ReactElement {
  const { t } = useTranslation('recurring');
  const items = RULE_STATUSES.flatMap((status) =>
    scheduledRules.filter((entry) => entry.status === status),
  );

  function renderItem({
    item,
    index,
  }: {
    item: ScheduledRule<Recurring>;
    index: number;
  }): ReactElement {
    const isFirst = items[index - 1]?.status !== item.status;
    return (
      <>
        {isFirst && (
          <View paddingHorizontal="$1.5" paddingTop="$5" paddingBottom="$2">
            <AppText role="heading" variant="captionStrong" color="textMuted" numberOfLines={1}>
              {t(`sections.${item.status}`)}
            </AppText>
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={items[index + 1]?.status !== item.status}>
          {/* The key stops a recycled row from inheriting another's swipe position. */}
          <RuleRow key={item.rule.id} scheduledRule={item} ledger={ledger} onDelete={onDelete} />
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ rule }) => rule.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN }}
    />
  );
}
