import { useState } from 'react';

import { useServices } from './useServices';

const DECLINED_KEY = 'capture.location-declined';

export interface LocationPrompt {
  /** Non-null while the prompt is open. */
  answer: ((isAccepted: boolean) => void) | null;
  /** Resolves at once when the user has answered this prompt or the system's before. */
  promptOnce(): Promise<void>;
}

export function useLocationPrompt(): LocationPrompt {
  const { permissions, storage } = useServices();
  const [answer, setAnswer] = useState<LocationPrompt['answer']>(null);

  async function promptOnce(): Promise<void> {
    if ((await permissions.getStatus('location')) !== 'undetermined') return;
    if ((await storage.getItem(DECLINED_KEY)) !== null) return;
    const isAccepted = await new Promise<boolean>((resolve) => setAnswer(() => resolve));
    setAnswer(null);
    if (isAccepted) await permissions.request('location');
    else await storage.setItem(DECLINED_KEY, 'true');
  }

  return { answer, promptOnce };
}
