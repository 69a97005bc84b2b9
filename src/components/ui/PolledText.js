import { usePolledValue } from '../../hooks/usePolling';
import { InstrumentText } from './InstrumentText';

// Separate from the Text element, so that a new value resolves no style again.
function PolledValue({ readValue }) {
  return usePolledValue(readValue);
}

/** Shows the result of the memoized `readValue`, which changes between fixes. */
export function PolledText({ readValue, ...textProps }) {
  return (
    <InstrumentText allowFontScaling={false} {...textProps}>
      <PolledValue readValue={readValue} />
    </InstrumentText>
  );
}
