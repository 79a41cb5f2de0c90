import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

export interface PermissionRowProps {
  name: 'camera' | 'photos' | 'notifications';
  icon: LucideIcon;
  color: string;
}

export function PermissionRow({ name, icon, color }: PermissionRowProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'permissions' });
  const { permissions } = useServices();
  const { status, request } = usePermission(name);
  const title = t(`${name}.title`);
  const actionText = t(status === 'blocked' ? 'settings' : 'allow');

  return (
    <YStack paddingVertical="$1.5">
      <ListRow
        title={title}
        subtitle={t(`${name}.reason`)}
        leading={<IconCircle icon={icon} color={color} size={44} />}
        trailing={
          status === 'granted' ? (
            <Badge text={t('allowed')} tone="success" icon={Check} />
          ) : (
            <Pill
              text={actionText}
              label={`${actionText}: ${title}`}
              variant="subtle"
              size="small"
              onPress={status === 'blocked' ? permissions.openSettings : request}
            />
          )
        }
      />
    </YStack>
  );
}
