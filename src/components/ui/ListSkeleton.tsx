import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

export interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 4 }: ListSkeletonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card accessible role="progressbar" aria-label={t('loading')} gap="$5" padding="$3.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <XStack key={index} alignItems="center" gap="$3">
          <Skeleton width={48} height={48} />
          <YStack flex={1} gap="$2">
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={10} />
          </YStack>
          <Skeleton width={60} height={14} />
        </XStack>
      ))}
    </Card>
  );
}
