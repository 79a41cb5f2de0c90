import { displayNameSchema } from '@daytile/domain/fields';
import AtSign from 'lucide-react-native/icons/at-sign';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyRow } from '@/components/pickers/CurrencyRow';
import { IconCircle } from '@/components/ui/IconCircle';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { NameSheet } from '@/components/ui/NameSheet';
import { ICON_COLORS } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

export function ProfileSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const { displayName, defaultCurrency, authProvider, email } = useProfile();
  const updateProfile = useSession((session) => session.updateProfile);
  const profileUpdate = useAsyncAction(updateProfile);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <ListSection title={t('title')} footnote={t('currencyFootnote')}>
        <ListRow
          title={t('name')}
          value={displayName ?? ''}
          leading={<IconCircle icon={User} color={ICON_COLORS.blue} />}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          title={t(`signedInWith.${authProvider}`)}
          subtitle={email ?? undefined}
          leading={<IconCircle icon={AtSign} color={ICON_COLORS.gray} />}
        />
        <CurrencyRow
          title={t('currency')}
          value={defaultCurrency}
          onChange={(currency) => profileUpdate.run({ defaultCurrency: currency })}
        />
      </ListSection>
      {profileUpdate.error && <InlineMessage tone="danger" message={profileUpdate.error} />}
      <NameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('rename')}
        label={t('name')}
        name={displayName ?? ''}
        schema={displayNameSchema}
        onSave={(name) => updateProfile({ displayName: name })}
      />
    </>
  );
}
