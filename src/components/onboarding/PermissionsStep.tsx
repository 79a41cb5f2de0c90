import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '@/components/ui/ListSection';
import { PageIntro } from '@/components/ui/PageIntro';
import { ICON_COLORS } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { PermissionRow } from './PermissionRow';

export interface PermissionsStepProps {
  onBack: () => void;
}

export function PermissionsStep({ onBack }: PermissionsStepProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'permissions' });
  useAndroidBack(onBack);

  return (
    <>
      <PageIntro title={t('title')} message={t('message')} />
      <ListSection footnote={t('footnote')}>
        <PermissionRow name="camera" icon={Camera} color={ICON_COLORS.blue} />
        <PermissionRow name="photos" icon={Images} color={ICON_COLORS.pink} />
        <PermissionRow name="notifications" icon={Bell} color={ICON_COLORS.amber} />
      </ListSection>
    </>
  );
}
