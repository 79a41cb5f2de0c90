import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { Pill } from '@/components/ui/Pill';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

export interface PermissionRowProps {
  name: 'camera' | 'photos' | 'notifications';
  icon: LucideIcon;
  color: string;
}

const ICON_SIZE = 32;

export function PermissionRow({ name, icon, color }: PermissionRowProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'permissions' });
  const { permissions } = useServices();
  const { status, request } = usePermission(name);
  const title = t(`${name}.title`);
  const actionText = t(status === 'blocked' ? 'settings' : 'allow');

  return (
    <XStack gap="$3" padding="$3.5" paddingTop="$2">
      <YStack paddingTop="$1.5">
        <IconCircle icon={icon} color={color} size={ICON_SIZE} />
      </YStack>
      <YStack flex={1}>
        <XStack alignItems="center" gap="$2" minHeight="$target">
          <AppText weight="medium" flex={1}>
            {title}
          </AppText>
          {status === 'granted' ? (
            <Badge text={t('allowed')} tone="success" icon={Check} />
          ) : (
            <Pill
              text={actionText}
              label={`${actionText}: ${title}`}
              variant="subtle"
              size="small"
              onPress={status === 'blocked' ? permissions.openSettings : request}
            />
          )}
        </XStack>
        <AppText variant="caption" color="textMuted">
          {t(`${name}.reason`)}
        </AppText>
      </YStack>
    </XStack>
  );
}
