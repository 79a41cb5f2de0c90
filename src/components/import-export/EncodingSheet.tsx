import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { ImportEncoding, ImportOptions } from './types';

export interface EncodingSheetProps {
  isOpen: boolean;
  onClose: () => void;
  encoding: ImportEncoding;
  /** Another encoding can change the header's names, so no other option is kept. */
  onSelect: (options: ImportOptions) => void;
}

export function EncodingSheet({
  isOpen,
  onClose,
  encoding,
  onSelect,
}: EncodingSheetProps): ReactElement {
  const { t } = useTranslation('importExport');

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('encoding.choose')}
      options={encoding.choices.map(({ value, reading }) => ({
        value,
        label: reading,
        description: t(`encoding.names.${value}`),
      }))}
      value={encoding.value}
      onSelect={(value) => value !== encoding.value && onSelect({ encoding: value })}
    >
      <YStack padding="$4">
        <AppText variant="callout" color="textMuted">
          {t('encoding.hint')}
        </AppText>
      </YStack>
    </OptionSheet>
  );
}
