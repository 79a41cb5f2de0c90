import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { ReadingStep } from './ReadingStep';
import type { ImportOptions } from './types';
import type { ImportFlow } from './useImportFlow';

export interface ImportStepsProps {
  flow: ImportFlow;
  fileName: string;
  ledger: Ledger;
}

export function ImportSteps({ flow, fileName, ledger }: ImportStepsProps): ReactElement {
  const { t } = useTranslation('importExport');
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { preview, result } = flow;

  function goBack(): void {
    if (isEditingColumns) setIsEditingColumns(false);
    else flow.close();
  }

  function applyOptions(options: ImportOptions): void {
    setIsEditingColumns(false);
    void flow.reading.run(options);
  }

  useAndroidBack(goBack);
  const header = (
    <ScreenHeader
      title={result ? undefined : t('preview.title')}
      leading={isEditingColumns ? 'back' : 'close'}
      onLeadingPress={goBack}
    />
  );

  if (result)
    return <DoneStep header={header} record={result} ledger={ledger} onClose={flow.close} />;
  if (!preview) return <ReadingStep header={header} fileName={fileName} flow={flow} />;
  const { question, options } = preview;
  if (isEditingColumns || question?.kind === 'columns') {
    return <ColumnsStep header={header} preview={preview} onSubmit={applyOptions} />;
  }
  if (question) {
    return (
      <QuestionStep
        header={header}
        question={question}
        onAnswer={(answer) =>
          applyOptions({ ...flow.options, sheetIndex: options.sheetIndex, ...answer })
        }
      />
    );
  }
  return (
    <PreviewStep
      header={header}
      flow={flow}
      fileName={fileName}
      preview={preview}
      ledger={ledger}
      onEditColumns={() => setIsEditingColumns(true)}
    />
  );
}
