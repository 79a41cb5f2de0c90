import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { EncodingSheet, type EncodingSheetProps } from './EncodingSheet';

export interface EncodingRowProps extends Pick<EncodingSheetProps, 'encoding' | 'onSelect'> {
  disabled?: boolean;
}

export function EncodingRow({ disabled, ...sheetProps }: EncodingRowProps): ReactElement {
  const { t } = useTranslation('importExport');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('encoding.title')}
        value={t(`encoding.names.${sheetProps.encoding.value}`)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <EncodingSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
