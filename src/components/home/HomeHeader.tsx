import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LedgerSwitcher } from '@/components/ledgers/LedgerSwitcher';
import { IconButton } from '@/components/ui/IconButton';

export interface HomeHeaderProps {
  month: string;
}

export const HomeHeader = memo(function HomeHeader({ month }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation('home');

  return (
    <XStack gap="$2" paddingHorizontal="$page" paddingVertical="$2">
      <XStack flex={1}>
        <LedgerSwitcher />
      </XStack>
      <IconButton icon={Search} label={t('search')} onPress={() => router.navigate('/search')} />
      <IconButton
        icon={Share}
        label={t('shareMonth')}
        onPress={() => router.navigate({ pathname: '/share-month', params: { month } })}
      />
    </XStack>
  );
});
