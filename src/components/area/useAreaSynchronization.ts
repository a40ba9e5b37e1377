import { useEffect } from 'react';
import { AppState } from 'react-native';

import { synchronizeArea } from '../../store/areaThunks';
import { useAppDispatch } from '../../store/hooks';

/** Updates the area at launch and on each return to the foreground, such as from Settings. */
export function useAreaSynchronization(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(synchronizeArea());
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        void dispatch(synchronizeArea());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
