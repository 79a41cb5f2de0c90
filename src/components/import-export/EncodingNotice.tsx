import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { EncodingSheet, type EncodingSheetProps } from './EncodingSheet';

export interface EncodingNoticeProps extends Pick<EncodingSheetProps, 'encoding' | 'onSelect'> {
  disabled: boolean;
}

export function EncodingNotice({ disabled, ...sheetProps }: EncodingNoticeProps): ReactElement {
  const { t } = useTranslation('importExport');
  const [isOpen, setIsOpen] = useState(false);
  const { value, choices } = sheetProps.encoding;
  const sample = choices.find((choice) => choice.value === value)?.reading ?? '';

  return (
    <>
      <InlineMessage
        message={t('encoding.notice', { name: t(`encoding.names.${value}`), sample })}
        action={
          disabled ? undefined : { label: t('encoding.change'), onPress: () => setIsOpen(true) }
        }
      />
      <EncodingSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
