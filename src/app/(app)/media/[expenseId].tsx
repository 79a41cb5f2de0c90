import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MediaViewerScreen } from '@/components/media-viewer/MediaViewerScreen';

export default function MediaRoute(): ReactElement {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  return <MediaViewerScreen expenseId={expenseId} />;
}
