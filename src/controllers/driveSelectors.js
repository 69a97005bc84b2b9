import { STANDING_SPEED_MPS } from '../engine/travelDetector';
import { KMH_PER_MPS } from '../utils/units';

export function selectHasPosition({ position }) {
  return position !== null;
}

export function selectIsOnCircuit({ mode }) {
  return mode === 'circuit';
}

/** On the circuit, an unknown speed counts as moving. */
export function selectIsMoving(state) {
  return state.speedKmh === null
    ? selectIsOnCircuit(state)
    : state.speedKmh >= STANDING_SPEED_MPS * KMH_PER_MPS;
}

export function selectIsDrivingOnCircuit(state) {
  return selectIsOnCircuit(state) && selectIsMoving(state);
}
