import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useLedger } from '@/hooks/useLedger';
import { GroupDetail } from './GroupDetail';

/** Returns to the list when the group is deleted, or the user leaves it or is removed. */
export function GroupDetailScreen(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const group = useLedger(id);
  const isMissing = group?.kind !== 'group';

  useFocusEffect(
    useCallback(() => {
      if (isMissing) router.dismissTo('/groups');
    }, [isMissing]),
  );

  return isMissing ? null : <GroupDetail group={group} />;
}
