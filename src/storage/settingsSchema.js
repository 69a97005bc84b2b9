import * as v from 'valibot';

// Raise this when the safety notice changes, to show it again.
export const DISCLAIMER_VERSION = 1;

export const LEAD_RANGE_SEC = { min: 2, max: 8 };
export const LEAD_IN_RANGE_MS = { min: 0, max: 1500 };

function createIntegerSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

// Each field falls back to its default alone, so one bad value resets no other.
export const settingsSchema = v.object({
  units: v.fallback(v.picklist(['metric', 'imperial']), 'metric'),
  language: v.fallback(v.picklist(['system', 'en', 'de']), 'system'),
  voiceOn: v.fallback(v.boolean(), true),
  volumeBoost: v.fallback(v.boolean(), false),
  leadSec: v.fallback(createIntegerSchema(LEAD_RANGE_SEC), 4),
  leadInMs: v.fallback(createIntegerSchema(LEAD_IN_RANGE_MS), 0),
  detail: v.fallback(v.picklist(['basic', 'full']), 'full'),
  racingLineDefault: v.fallback(v.boolean(), true),
  orientation: v.fallback(v.picklist(['heading', 'north']), 'heading'),
  keepAwake: v.fallback(v.boolean(), true),
  lapTimes: v.fallback(v.picklist(['shown', 'hidden', 'off']), 'shown'),
  baseMapConsent: v.fallback(v.nullable(v.boolean()), null),
  hasSeenPermissionStep: v.fallback(v.boolean(), false),
  disclaimerAcceptedAt: v.fallback(v.nullable(v.string()), null),
  disclaimerVersion: v.fallback(v.number(), 0),
});

export const DEFAULT_SETTINGS = v.getFallbacks(settingsSchema);

export function hasAcceptedDisclaimer(settings) {
  return (
    settings.disclaimerAcceptedAt !== null &&
    settings.disclaimerVersion === DISCLAIMER_VERSION
  );
}
