import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import type { SkippedRow } from './types';

export interface SkippedRowsProps {
  rows: readonly SkippedRow[];
}

const PAGE_ROW_COUNT = 50;

/** One line per reason; each opens its rows. */
export function SkippedRows({ rows }: SkippedRowsProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { formatDecimal } = useMoneyFormatter();
  const [openList, setOpenList] = useState<{
    reason: SkippedRow['reason'];
    rowCount: number;
  } | null>(null);
  const reasons = [...new Set(rows.map(({ reason }) => reason))];
  const listRows = (reason: SkippedRow['reason']): SkippedRow[] =>
    rows.filter((row) => row.reason === reason);
  const openRows = openList ? listRows(openList.reason) : [];

  return (
    <>
      <ListSection title={t('preview.skipped')} detail={formatDecimal(String(rows.length))}>
        {reasons.map((reason) => (
          <ListRow
            key={reason}
            title={t(`reasons.${reason}`)}
            value={formatDecimal(String(listRows(reason).length))}
            onPress={() => setOpenList({ reason, rowCount: PAGE_ROW_COUNT })}
          />
        ))}
      </ListSection>
      {openList && (
        <Sheet
          isOpen
          isPadded={false}
          title={t(`reasons.${openList.reason}`)}
          onClose={() => setOpenList(null)}
        >
          {openRows.slice(0, openList.rowCount).map(({ rowNumber, text }) => (
            <ListRow key={rowNumber} title={t('preview.row', { rowNumber })} subtitle={text} />
          ))}
          {openRows.length > openList.rowCount && (
            <Button
              label={t('preview.showMore')}
              variant="plain"
              onPress={() =>
                setOpenList({ ...openList, rowCount: openList.rowCount + PAGE_ROW_COUNT })
              }
            />
          )}
        </Sheet>
      )}
    </>
  );
}
