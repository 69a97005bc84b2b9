import { useRuntime } from '../../contexts/RuntimeContext';

export function TrackMap(props) {
  const { CircuitMap } = useRuntime().services.map;
  return <CircuitMap {...props} />;
}
