import { useEffect, useState } from 'react';

import { addForegroundListener } from './addForegroundListener';

/** The time at which the component mounted or the app last returned to the foreground. */
export function useForegroundDate(): Date {
  const [date, setDate] = useState(() => new Date());
  useEffect(() => {
    const subscription = addForegroundListener(() => setDate(new Date()));
    return () => subscription.remove();
  }, []);
  return date;
}
