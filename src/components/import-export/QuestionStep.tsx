import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import type { ImportOptions, ImportQuestion } from './types';

export interface QuestionStepProps {
  header: ReactNode;
  question: Exclude<ImportQuestion, { kind: 'columns' }>;
  onAnswer: (answer: ImportOptions) => void;
}

export function QuestionStep({ header, question, onAnswer }: QuestionStepProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { formatDate } = useDateFormatter();
  const { separators } = useMoneyFormatter();

  const choices =
    question.kind === 'dateOrder'
      ? question.choices.map(({ value, reading }) => ({
          title: reading === '' ? t('reasons.date_invalid') : formatDate(reading, 'full'),
          subtitle: t(`question.${value}`),
          answer: { dateOrder: value },
        }))
      : question.choices.map(({ value, reading }) => ({
          // Without grouping, since a group separator is the very thing in question.
          title: reading.replace('.', separators.decimal),
          subtitle: t(value === '.' ? 'question.decimalPoint' : 'question.decimalComma'),
          answer: { decimalSeparator: value },
        }));

  return (
    <Screen header={header}>
      <PageIntro
        title={t(`question.${question.kind}`)}
        message={t('question.message', { rowNumber: question.rowNumber })}
      />
      <Card paddingVertical="$7">
        <AppText variant="title" align="center" isTabular>
          {question.text}
        </AppText>
      </Card>
      <ListSection>
        {choices.map(({ title, subtitle, answer }) => (
          <ListRow
            key={subtitle}
            title={title}
            subtitle={subtitle}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
