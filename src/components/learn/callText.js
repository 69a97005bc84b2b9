import { formatCall } from '../corners/cornerText';

/** Returns the call with a capital: "Left 2". */
export function formatCallTitle(t, corner) {
  const call = formatCall(t, corner);
  return call[0].toUpperCase() + call.slice(1);
}

/** Returns "Left 2, blind crest", or the call alone without a caution. */
export function formatCallWithCaution(t, corner) {
  const call = formatCallTitle(t, corner);
  return corner.caution ? `${call}, ${t(`cautions.${corner.caution}`)}` : call;
}
