import { parseLocalDate } from '@daytile/domain/dates';
import { lightFormat } from 'date-fns/lightFormat';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '@/components/ui/IconCircle';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Switch } from '@/components/ui/Switch';
import { SystemPicker } from '@/components/ui/SystemPicker';
import { ICON_COLORS } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { usePermission } from '@/hooks/usePermission';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'reminders' });
  const { permissions } = useServices();
  const { formatDate } = useDateFormatter();
  const { isDailyReminderEnabled, isTrialReminderEnabled, dailyReminderTime, setPreferences } =
    usePreferences((preferences) => preferences);
  const permission = usePermission('notifications');
  const isOnTrial = useAccess().plan === 'trial';
  const [isPickingTime, setIsPickingTime] = useState(false);
  const reminderDateTime = `${useToday()}T${dailyReminderTime}`;
  const isAnyReminderEnabled = isDailyReminderEnabled || (isOnTrial && isTrialReminderEnabled);
  const isPermissionMissing = permission.status !== null && permission.status !== 'granted';

  async function setReminderEnabled(
    name: 'isDailyReminderEnabled' | 'isTrialReminderEnabled',
    isEnabled: boolean,
  ): Promise<void> {
    if (isEnabled) await permission.request();
    setPreferences({ [name]: isEnabled });
  }

  return (
    <>
      <ListSection title={t('title')}>
        <ListRow
          title={t('daily')}
          subtitle={t('dailyHint')}
          leading={<IconCircle icon={Bell} color={ICON_COLORS.amber} />}
          trailing={
            <Switch
              label={t('daily')}
              value={isDailyReminderEnabled}
              onChange={(isEnabled) => setReminderEnabled('isDailyReminderEnabled', isEnabled)}
            />
          }
        />
        {isDailyReminderEnabled && (
          <ListRow
            title={t('time')}
            value={formatDate(reminderDateTime, 'time')}
            leading={<IconCircle icon={Clock} color={ICON_COLORS.orange} />}
            onPress={() => setIsPickingTime(true)}
          />
        )}
        {isOnTrial && (
          <ListRow
            title={t('trial')}
            subtitle={t('trialHint')}
            leading={<IconCircle icon={Hourglass} color={ICON_COLORS.pink} />}
            trailing={
              <Switch
                label={t('trial')}
                value={isTrialReminderEnabled}
                onChange={(isEnabled) => setReminderEnabled('isTrialReminderEnabled', isEnabled)}
              />
            }
          />
        )}
      </ListSection>
      {isAnyReminderEnabled && isPermissionMissing && (
        <InlineMessage
          tone="warning"
          message={t('permissionMissing')}
          action={{
            label: t('allow'),
            onPress:
              permission.status === 'blocked' ? permissions.openSettings : permission.request,
          }}
        />
      )}
      {isPickingTime && (
        <SystemPicker
          mode="time"
          title={t('time')}
          value={parseLocalDate(reminderDateTime)}
          onCancel={() => setIsPickingTime(false)}
          onConfirm={(time) => {
            setIsPickingTime(false);
            setPreferences({ dailyReminderTime: lightFormat(time, 'HH:mm') });
          }}
        />
      )}
    </>
  );
}
