import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';

/** Gives a screen the transfer controller. Leaving the screen cancels its job. */
export function useTransfer() {
  const { transfer } = useRuntime();
  const kind = useStore(transfer.store, state => state.kind);
  const status = useStore(transfer.store, state => state.status);
  const result = useStore(transfer.store, state => state.result);

  useFocusEffect(
    useCallback(() => {
      return () => transfer.cancelJob();
    }, [transfer]),
  );

  return {
    transfer,
    kind,
    isBusy: status === 'running' || status === 'saving',
    getResult: jobKind => (jobKind === kind ? result : null),
  };
}
