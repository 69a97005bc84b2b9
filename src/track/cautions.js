const CRITICAL_CAUTION_IDS = [
  'jump',
  'afterJump',
  'crest',
  'afterCrest',
  'blindCrest',
];

/** Drivers' own notes store these ids: never rename or remove one. */
export const CAUTION_IDS = [
  ...CRITICAL_CAUTION_IDS,
  'blind',
  'downhill',
  'drop',
  'compression',
  'offCamber',
  'banked',
  'bumpy',
  'slippery',
  'highKerbs',
  'lateApex',
  'doubleApex',
  'tightens',
  'opens',
  'long',
  'chicane',
  'bridge',
  'brakingZone',
];

/** A critical caution (a jump or a crest) is never dropped from a note. */
export function isCriticalCaution(cautionId) {
  return CRITICAL_CAUTION_IDS.includes(cautionId);
}
