import { DISCLAIMER_VERSION } from '../../src/storage/settingsSchema';
import { encodeVersioned } from '../../src/storage/versionedValue';

/** Returns the stored settings of a user who has finished onboarding. */
export function encodeOnboardedSettings(overrides) {
  return encodeVersioned({
    disclaimerAcceptedAt: '2026-06-01T08:00:00.000Z',
    disclaimerVersion: DISCLAIMER_VERSION,
    hasSeenPermissionStep: true,
    ...overrides,
  });
}
