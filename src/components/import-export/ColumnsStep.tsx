import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { EncodingRow } from './EncodingRow';
import type { ColumnSelection, ImportOptions, ImportPreview } from './types';
import { WorksheetRow } from './WorksheetRow';

export interface ColumnsStepProps {
  header: ReactNode;
  preview: ImportPreview;
  onSubmit: (options: ImportOptions) => void;
}

type Field = keyof ColumnSelection;

const REQUIRED_FIELDS: Field[] = ['date', 'amount'];
const FIELDS: Field[] = [...REQUIRED_FIELDS, 'category', 'note', 'currency'];
const EMPTY_SELECTION: ColumnSelection = {
  date: null,
  amount: null,
  category: null,
  note: null,
  currency: null,
};
const SIGNS = ['positive', 'negative'] as const;

export function ColumnsStep({ header, preview, onSubmit }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation(['importExport', 'common']);
  const { encoding, sheetIndex } = preview.options;
  const [columns, setColumns] = useState(preview.options.columns ?? EMPTY_SELECTION);
  const [expenseSign, setExpenseSign] = useState(preview.options.expenseSign);
  const [openField, setOpenField] = useState<Field | null>(null);
  const columnOptions: SheetOption<number | null>[] = preview.columns.map(
    ({ name, sample }, index) => ({
      value: index,
      label: name || t('columns.unnamed', { number: index + 1 }),
      description: sample || undefined,
    }),
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common:actions.continue')}
          disabled={REQUIRED_FIELDS.some((field) => columns[field] === null)}
          onPress={() => onSubmit({ encoding, sheetIndex, columns, expenseSign })}
        />
      }
    >
      <PageIntro title={t('columns.heading')} message={t('columns.message')} />
      <ListSection>
        {preview.sheetNames.length > 1 && <WorksheetRow preview={preview} onSelect={onSubmit} />}
        {preview.encoding && <EncodingRow encoding={preview.encoding} onSelect={onSubmit} />}
        {FIELDS.map((field) => {
          const option = columnOptions.find(({ value }) => value === columns[field]);
          const emptyText = t(REQUIRED_FIELDS.includes(field) ? 'columns.choose' : 'columns.none');
          return (
            <ListRow
              key={field}
              title={t(`columns.${field}`)}
              subtitle={option?.description}
              value={option?.label ?? emptyText}
              onPress={() => setOpenField(field)}
            />
          );
        })}
      </ListSection>
      {expenseSign && (
        <ListSection title={t('columns.sign')}>
          {SIGNS.map((sign) => (
            <ListRow
              key={sign}
              title={t(`columns.${sign}`)}
              isSelected={sign === expenseSign}
              onPress={() => setExpenseSign(sign)}
            />
          ))}
        </ListSection>
      )}
      {openField && (
        <OptionSheet
          isOpen
          onClose={() => setOpenField(null)}
          title={t(`columns.${openField}`)}
          options={
            REQUIRED_FIELDS.includes(openField)
              ? columnOptions
              : [{ value: null, label: t('columns.none') }, ...columnOptions]
          }
          value={columns[openField]}
          onSelect={(index) => setColumns({ ...columns, [openField]: index })}
        />
      )}
    </Screen>
  );
}
