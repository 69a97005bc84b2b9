// SEAT(transfer)
import { createStore } from 'zustand/vanilla';

export function createTransferController() {
  return { store: createStore(() => ({})) };
}
