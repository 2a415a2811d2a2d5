import {useEffect, useEffectEvent} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

export function useAppStateListener(
  listener: (status: AppStateStatus) => void,
) {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      handleChange(status),
    );
    return () => subscription.remove();
  }, []);
}
