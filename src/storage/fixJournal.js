import { CRAWL_SPEED_MPS } from '../engine/travelDetector';
import { KMH_PER_MPS } from '../utils/units';
import { createFixEncoder, encodeFixes } from './fixCodec';
import { MAX_LAP_BLOCK_COUNT, SEALED_BLOCK_LENGTH } from './sessionSchemas';

// Under a second, so that every fix of a jittery 1 Hz receiver is saved.
const SAVE_INTERVAL_MS = 900;
const MARGIN_MS = 5000;
// The longest drive from the tourist gate to the bridge without a crawl.
const MAX_LEAD_IN_MS = 100000;

function isCrawling(fix) {
  return fix.speedKmh < CRAWL_SPEED_MPS * KMH_PER_MPS;
}

/** Keeps the `fixes` within `durationMs` before the last one. */
function filterRecentFixes(fixes, durationMs) {
  const lastTimeMs = fixes[fixes.length - 1].t;
  return fixes.filter(({ t }) => t >= lastTimeMs - durationMs);
}

/** Returns the fixes that the engine needs to start this lap again. */
function selectLeadIn(recentFixes, layout) {
  // Only a crawl at the tourist gate arms a Bridge-to-Gantry lap.
  const crawlIndex =
    layout === 'btg' ? recentFixes.findLastIndex(isCrawling) : -1;
  // The last fix is past the line already.
  const lineIndex = Math.max(0, recentFixes.length - 2);
  const anchorFix = recentFixes[crawlIndex === -1 ? lineIndex : crawlIndex];
  const lastFix = recentFixes[recentFixes.length - 1];
  return filterRecentFixes(recentFixes, lastFix.t - anchorFix.t + MARGIN_MS);
}

/**
 * Encodes a session's fixes into numbered blocks and hands them to `writer`.
 * A block is saved as a chunk while it grows, and moves into its lap's value
 * when that lap finishes.
 */
export function createFixJournal({ writer, getTotals }) {
  const runningLaps = new Map();
  let blockIndex = 0;
  let block = '';
  let encodeFix = createFixEncoder();
  let savedAtMs = -Infinity;
  let hasUnsavedFixes = false;
  let recentFixes = [];
  let leadOut = null;

  function saveTail() {
    if (hasUnsavedFixes) {
      writer.saveChunk({ blockIndex, totals: getTotals(), block });
      hasUnsavedFixes = false;
    }
  }

  function sealBlock() {
    if (block === '') {
      return;
    }
    saveTail();
    for (const lap of runningLaps.values()) {
      lap.blockCount += 1;
      if (lap.blocks.length < MAX_LAP_BLOCK_COUNT) {
        lap.blocks.push(block);
      }
    }
    blockIndex += 1;
    block = '';
    encodeFix = createFixEncoder();
  }

  function saveLeadOut() {
    if (leadOut?.fixes.length > 0) {
      writer.saveLap({ ...leadOut.lap, leadOut: encodeFixes(leadOut.fixes) });
    }
    leadOut = null;
  }

  function extendMargins(fix) {
    if (fix.t < recentFixes[recentFixes.length - 1]?.t) {
      // The receiver's clock stepped back; a lead-in must stay in time order.
      recentFixes = [];
    } else if (fix.t - recentFixes[0]?.t > 2 * MAX_LEAD_IN_MS) {
      // Trimming before the push keeps the fix that precedes a long gap.
      recentFixes = filterRecentFixes(recentFixes, MAX_LEAD_IN_MS);
    }
    recentFixes.push(fix);
    if (leadOut && Math.abs(fix.t - leadOut.finishedAtMs) > MARGIN_MS) {
      saveLeadOut();
    }
    leadOut?.fixes.push(fix);
  }

  function addFix(fix) {
    extendMargins(fix);
    block += encodeFix(fix);
    hasUnsavedFixes = true;
    if (Math.abs(fix.t - savedAtMs) >= SAVE_INTERVAL_MS) {
      savedAtMs = fix.t;
      saveTail();
    }
    if (block.length >= SEALED_BLOCK_LENGTH) {
      sealBlock();
    }
  }

  /** Call it after adding the first fix past the start line. */
  function startLap(layout) {
    sealBlock();
    runningLaps.set(layout, {
      firstBlockIndex: blockIndex,
      blockCount: 0,
      leadIn: encodeFixes(selectLeadIn(recentFixes, layout)),
      blocks: [],
      leadOut: '',
    });
  }

  /** Saves the lap at once, and again when its lead-out is complete. */
  function finishLap(summary) {
    saveLeadOut();
    sealBlock();
    const lap = {
      summary,
      totals: getTotals(),
      ...runningLaps.get(summary.layout),
    };
    runningLaps.delete(summary.layout);
    writer.saveLap(lap);
    lap.blocks.forEach((_, offset) =>
      writer.removeChunk(lap.firstBlockIndex + offset),
    );
    const finishedAtMs = recentFixes[recentFixes.length - 1].t;
    leadOut = { lap, finishedAtMs, fixes: [] };
  }

  function close() {
    saveLeadOut();
    saveTail();
  }

  return {
    addFix,
    startLap,
    finishLap,
    dropLap: layout => runningLaps.delete(layout),
    hasRunningLap: layout => runningLaps.has(layout),
    close,
  };
}
