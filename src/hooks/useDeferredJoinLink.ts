import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

const JOIN_LINK_PATTERN = /\/groups\/join\?code=\d+/;

/** The guard drops a group invitation that arrives before sign-in; this opens it afterwards. */
export function useDeferredJoinLink(isSignedIn: boolean): void {
  const url = useLinkingURL();
  const deferredPath = useRef<string | null>(null);

  const deferLink = useEffectEvent((link: string) => {
    if (!isSignedIn)
      deferredPath.current = JOIN_LINK_PATTERN.exec(link)?.[0] ?? deferredPath.current;
  });

  useEffect(() => {
    if (url) deferLink(url);
  }, [url]);

  useEffect(() => {
    if (!isSignedIn || deferredPath.current === null) return;
    router.push(deferredPath.current);
    deferredPath.current = null;
  }, [isSignedIn]);
}
