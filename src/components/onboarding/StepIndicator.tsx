import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/ProgressBar';

export interface StepIndicatorProps {
  stepNumber: number;
  stepCount: number;
}

export function StepIndicator({ stepNumber, stepCount }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <YStack width={96}>
      <ProgressBar
        progress={stepNumber / stepCount}
        label={t('onboarding.step', { stepNumber, stepCount })}
      />
    </YStack>
  );
}
