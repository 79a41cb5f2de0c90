import { getDiscountPercent } from '@daytile/domain/stamps';
import { XStack, YStack } from '@tamagui/stacks';
import { createURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useCopyCode } from '@/components/groups/useCopyCode';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import type { StampCard } from '@/hooks/useStampCard';
import { StampSlots } from './StampSlots';

export interface StampCardViewProps {
  stampCard: StampCard;
}

export function StampCardView({ stampCard }: StampCardViewProps): ReactElement {
  const { t } = useTranslation('plan', { keyPrefix: 'stamps' });
  const { sharing } = useServices();
  const { formatDate } = useDateFormatter();
  const copyCode = useCopyCode();
  const { referralCode: code, stampCount, discountPercent, offerEndsAt, isOfferEnded } = stampCard;
  const date = formatDate(offerEndsAt, 'full');
  const link = createURL('invite', { queryParams: { code } });

  return (
    <Card gap="$3.5">
      <YStack gap="$1">
        <XStack alignItems="center" gap="$2">
          <AppText role="heading" variant="header" flex={1}>
            {t('title')}
          </AppText>
          {isOfferEnded && <Badge tone="neutral" text={t('ended')} />}
        </XStack>
        <AppText variant="caption" color="textMuted">
          {isOfferEnded
            ? t('endedMessage', { date })
            : t('message', { percent: getDiscountPercent(1), date })}
        </AppText>
      </YStack>
      <StampSlots stampCount={stampCount} isEnded={isOfferEnded} />
      {discountPercent > 0 && (
        <AppText variant="label" color="accent" align="center">
          {t('earned', { percent: discountPercent })}
        </AppText>
      )}
      <XStack
        alignItems="center"
        paddingVertical="$2"
        paddingLeft="$3.5"
        paddingRight="$1"
        borderRadius="$button"
        backgroundColor="$fill"
      >
        <YStack flex={1}>
          <AppText variant="caption" color="textMuted">
            {t('yourCode')}
          </AppText>
          <AppText variant="header" weight="bold" selectable style={{ letterSpacing: 2 }}>
            {code}
          </AppText>
        </YStack>
        <IconButton
          icon={Copy}
          label={t('copy')}
          variant="plain"
          color="accent"
          onPress={() => copyCode(code)}
        />
        <IconButton
          icon={Share}
          label={t('share')}
          variant="plain"
          color="accent"
          onPress={() => sharing.shareText(t('shareText', { code, link }))}
        />
      </XStack>
    </Card>
  );
}
