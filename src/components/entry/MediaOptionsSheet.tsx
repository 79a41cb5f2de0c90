import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Expand from 'lucide-react-native/icons/expand';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/IconCircle';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { ICON_COLORS } from '@/constants/theme';
import type { EntryModel } from '@/hooks/useEntryModel';
import { getStoredMedia } from '@/utils/entry-draft';

export interface MediaOptionsSheetProps {
  model: EntryModel;
  isOpen: boolean;
  onClose: () => void;
}

export const REPLACE_MEDIA_PATH = '/capture?replace=1';

type MediaAction = 'view' | 'replace' | 'removeLocation' | 'remove';

export function MediaOptionsSheet({
  model: { store, draft, original, coordinates },
  isOpen,
  onClose,
}: MediaOptionsSheetProps): ReactElement {
  const { t } = useTranslation('entry');
  const { updateDraft } = store.getState();
  const type = draft.media?.type ?? 'photo';

  const actions: Record<MediaAction, () => void> = {
    view: () => router.push(`/media/${original?.id}`),
    replace: () => router.push(REPLACE_MEDIA_PATH),
    removeLocation: () => updateDraft({ isLocationRemoved: true }),
    remove: () => updateDraft({ media: null }),
  };
  const options: (SheetOption<MediaAction> | null)[] = [
    getStoredMedia(draft) && {
      value: 'view',
      label: t('media.view'),
      leading: <IconCircle icon={Expand} />,
    },
    {
      value: 'replace',
      label: draft.media ? t('media.replace') : t('media.add'),
      leading: <IconCircle icon={Camera} />,
    },
    coordinates && {
      value: 'removeLocation',
      label: t('media.removeLocation'),
      description: t('media.removeLocationHint'),
      leading: <IconCircle icon={MapPinOff} color={ICON_COLORS.amber} />,
    },
    draft.media && {
      value: 'remove',
      label: t(`media.remove.${type}`),
      isDestructive: true,
      leading: <IconCircle icon={Trash} color={ICON_COLORS.red} />,
    },
  ];

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`media.titles.${type}`)}
      options={options.filter((option) => option !== null)}
      onSelect={(action) => actions[action]()}
    />
  );
}
