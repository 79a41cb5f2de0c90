import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { useStampCard } from '@/hooks/useStampCard';
import { PlanCard } from './PlanCard';
import { PurchaseSection } from './PurchaseSection';
import { StampCardView } from './StampCardView';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const getErrorMessage = useErrorMessage();
  const { stampCard, error, retry } = useStampCard();
  const validStampCount = stampCard && !stampCard.isOfferEnded ? stampCard.stampCount : 0;

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <PlanCard />
      <PurchaseSection discountPercent={billing.discountFor(validStampCount)} />
      {stampCard && <StampCardView stampCard={stampCard} />}
      {!stampCard && error === null && <Skeleton height={230} radius={RADII.card} />}
      {!stampCard && error !== null && (
        <Card>
          <ErrorState
            isCompact
            title={t('stamps.loadFailed')}
            message={getErrorMessage(error)}
            onRetry={retry}
          />
        </Card>
      )}
    </Screen>
  );
}
