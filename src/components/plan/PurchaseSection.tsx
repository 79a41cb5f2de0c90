import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { OfflineMessage } from '@/components/ui/OfflineMessage';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, type Tone } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePromiseState } from '@/hooks/usePromiseState';
import { usePurchases, type PurchaseOutcome } from '@/hooks/usePurchases';
import { useServices } from '@/hooks/useServices';
import type { PaidPlan } from '@/services/billing';
import { PriceOption } from './PriceOption';

export interface PurchaseSectionProps {
  discountPercent: number;
}

const OUTCOME_TONES: Record<PurchaseOutcome, Tone> = {
  granted: 'success',
  expired: 'warning',
  cancelled: 'accent',
  failed: 'danger',
  unavailable: 'warning',
  nothingToRestore: 'accent',
};

export function PurchaseSection({ discountPercent }: PurchaseSectionProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const { plan, hasAccess } = useAccess();
  const isOnline = useIsOnline();
  const { outcome, purchase, restoration } = usePurchases();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>('lifetime');
  const [storePromise] = useState(() => Promise.all([billing.getPrices(), billing.getPlan()]));
  const store = usePromiseState(storePromise);
  const outcomeMessage = outcome && (
    <InlineMessage tone={OUTCOME_TONES[outcome]} message={t(`outcomes.${outcome}`)} />
  );

  if (plan === 'lifetime') return outcomeMessage;
  if (store.status === 'pending') return <Skeleton height={160} radius={RADII.card} />;
  const [prices, storePlan] = store.value ?? [];
  if (!prices) return <InlineMessage message={t('outcomes.unavailable')} />;

  const offeredPlans: PaidPlan[] = plan === 'monthly' ? ['lifetime'] : ['monthly', 'lifetime'];
  const planToBuy = plan === 'monthly' ? 'lifetime' : selectedPlan;
  const error = purchase.error ?? restoration.error;

  return (
    <YStack gap="$3">
      <XStack role="radiogroup" aria-label={t('choosePlan')} gap="$2.5">
        {offeredPlans.map((offeredPlan) => (
          <PriceOption
            key={offeredPlan}
            plan={offeredPlan}
            price={prices[offeredPlan]}
            discountPercent={offeredPlan === 'lifetime' ? discountPercent : 0}
            isSelected={offeredPlan === planToBuy}
            onSelect={() => setSelectedPlan(offeredPlan)}
          />
        ))}
      </XStack>
      <OfflineMessage message={t('offline')} />
      {storePlan && !hasAccess && <InlineMessage message={t('restoreHint')} />}
      {error ? <InlineMessage tone="danger" message={error} /> : outcomeMessage}
      <YStack gap="$1">
        <Button
          label={t(`buy.${planToBuy}`)}
          disabled={!isOnline}
          isLoading={purchase.isPending}
          onPress={() => purchase.run(planToBuy)}
        />
        <Button
          label={t('restore')}
          variant="plain"
          size="small"
          disabled={!isOnline}
          isLoading={restoration.isPending}
          onPress={restoration.run}
        />
      </YStack>
    </YStack>
  );
}
