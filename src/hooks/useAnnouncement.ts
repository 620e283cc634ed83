import { useEffect } from 'react';

import { useServices } from './useServices';

/** Has the screen reader speak `text` whenever it changes. Unlike `aria-live`, this works on iOS. */
export function useAnnouncement(text: string | undefined): void {
  const { accessibility } = useServices();
  useEffect(() => {
    if (text !== undefined) accessibility.announceText(text);
  }, [accessibility, text]);
}
