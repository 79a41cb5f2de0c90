import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { ImportOptions, ImportPreview } from './types';

export interface WorksheetRowProps {
  preview: ImportPreview;
  disabled?: boolean;
  /** Another worksheet has its own columns and conventions, so no other option is kept. */
  onSelect: (options: ImportOptions) => void;
}

export function WorksheetRow({ preview, disabled, onSelect }: WorksheetRowProps): ReactElement {
  const { t } = useTranslation('importExport');
  const [isOpen, setIsOpen] = useState(false);
  const { sheetIndex = 0 } = preview.options;

  return (
    <>
      <ListRow
        title={t('preview.sheet')}
        value={preview.sheetNames[sheetIndex]}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('preview.sheet')}
        options={preview.sheetNames.map((label, value) => ({ value, label }))}
        value={sheetIndex}
        onSelect={(index) => onSelect({ sheetIndex: index })}
      />
    </>
  );
}
