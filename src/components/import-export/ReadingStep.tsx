import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ImportProgress } from './ImportProgress';
import type { ImportFlow } from './useImportFlow';

export interface ReadingStepProps {
  header: ReactNode;
  fileName: string;
  flow: ImportFlow;
}

/** Fixed, so that the card keeps its size between steps; fits a 320-point screen. */
const PROGRESS_WIDTH = 256;

export function ReadingStep({ header, fileName, flow }: ReadingStepProps): ReactElement {
  const { t } = useTranslation(['importExport', 'common']);
  const { reading, options } = flow;

  return (
    <Screen header={header}>
      {reading.isPending ? (
        <EmptyState
          illustration="file"
          title={t('import.reading')}
          message={`${fileName}\n${t('import.readingHint')}`}
        >
          <YStack width={PROGRESS_WIDTH}>
            <ImportProgress progress={flow.progress} processingLabel={t('import.checking')} />
          </YStack>
        </EmptyState>
      ) : (
        <EmptyState
          illustration="error"
          title={t('import.failed')}
          message={reading.error ?? fileName}
          action={{ label: t('import.chooseAnother'), onPress: () => reading.run('picker') }}
        >
          <Button
            label={t('common:actions.retry')}
            variant="plain"
            onPress={() => reading.run(options)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
