import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface OfflineMessageProps {
  message: string;
}

/** Renders nothing while the device is online. */
export function OfflineMessage({ message }: OfflineMessageProps): ReactElement | null {
  return useIsOnline() ? null : <InlineMessage tone="warning" icon={CloudOff} message={message} />;
}
