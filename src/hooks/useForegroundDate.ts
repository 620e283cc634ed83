import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time at which the component mounted or the app last returned to the foreground. */
export function useForegroundDate(): Date {
  const [date, setDate] = useState(() => new Date());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setDate(new Date());
    });
    return () => subscription.remove();
  }, []);
  return date;
}
