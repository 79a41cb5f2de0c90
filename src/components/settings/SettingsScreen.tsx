import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { AccountSettings } from './AccountSettings';
import { AppearanceSettings } from './AppearanceSettings';
import { ProfileSettings } from './ProfileSettings';
import { ReminderSettings } from './ReminderSettings';
import { SyncSettings } from './SyncSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ProfileSettings />
      <AppearanceSettings />
      <ReminderSettings />
      <SyncSettings />
      <AccountSettings />
      <AppText variant="caption" color="textMuted" align="center">
        {t('common:appName')} {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
