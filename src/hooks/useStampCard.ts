import { useEffect, useState } from 'react';
import { readData } from '@/api/client';
import type { components } from '@/api/schema';
import { useAccount } from './useAccount';
import { useApi } from './useApi';
import { useIsOnline } from './useIsOnline';

export type StampCard = components['schemas']['StampCard'];

const STORED_VALUE_NAME = 'stamp-card';

interface StampCardState {
  stampCard: StampCard | null;
  error: unknown;
  retry: () => void;
}

/** Shows the stored card until the server answers, and asks again on reconnect. */
export function useStampCard(): StampCardState {
  const { client } = useApi();
  const { values } = useAccount();
  const isOnline = useIsOnline();
  const [stampCard, setStampCard] = useState<StampCard | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    async function loadStampCard(): Promise<void> {
      setStampCard(await values.read<StampCard>(STORED_VALUE_NAME));
      const currentCard = await readData(client.GET('/referrals'));
      setStampCard(currentCard);
      await values.write(STORED_VALUE_NAME, currentCard);
    }
    loadStampCard().catch(setError);
  }, [client, values, isOnline, attemptCount]);

  function retry(): void {
    setError(null);
    setAttemptCount(attemptCount + 1);
  }

  return { stampCard, error, retry };
}
