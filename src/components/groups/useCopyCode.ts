import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/show-toast';
import { useServices } from '@/hooks/useServices';

export function useCopyCode(): (code: string) => Promise<void> {
  const { t } = useTranslation('groups');
  const { clipboard } = useServices();

  return async (code) => {
    await clipboard.copyText(code);
    showToast({ tone: 'success', message: t('invite.copied') });
  };
}
