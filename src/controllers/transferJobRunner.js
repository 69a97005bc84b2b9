import { createStore } from 'zustand/vanilla';
import { STANDING_SPEED_MPS } from '../engine/travelDetector';
import { mapRejection, TransferError } from '../formats/transferError';
import { interpolate } from '../utils/math';
import { KMH_PER_MPS } from '../utils/units';

const IDLE_STATE = {
  kind: null,
  // 'idle', 'running', 'saving', 'done' or 'failed'.
  status: 'idle',
  percent: 0,
  result: null,
  error: null,
};

// This waits for pending input and fixes, not for time, so it needs no clock.
function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

function canNoteBeDue({ mode, speedKmh }) {
  const isStanding =
    speedKmh !== null && speedKmh < STANDING_SPEED_MPS * KMH_PER_MPS;
  return mode === 'circuit' && !isStanding;
}

/** Runs one transfer at a time, and none while `drive` may have to call a note. */
export function createJobRunner(drive) {
  const store = createStore(() => IDLE_STATE);
  let currentJob = null;
  let lastWrite = Promise.resolve();

  function createJob() {
    const job = { assertCanContinue, endSlice, runSlices, save };

    function assertCanContinue() {
      if (job !== currentJob) {
        throw new Error('The transfer job was cancelled.');
      }
      if (canNoteBeDue(drive.store.getState())) {
        throw new TransferError('driving');
      }
    }

    async function endSlice(percent) {
      await yieldToEventLoop();
      assertCanContinue();
      store.setState({ percent: Math.floor(percent) });
    }

    /** Runs `generator`, mapping its progress onto a range of percentages. */
    async function runSlices(generator, fromPercent, toPercent) {
      await endSlice(fromPercent);
      let step = generator.next();
      while (!step.done) {
        await endSlice(interpolate(fromPercent, toPercent, step.value));
        step = generator.next();
      }
      await endSlice(toPercent);
      return step.value;
    }

    /** Runs `write`. From the first write on, the user cannot cancel the job. */
    function save(write) {
      assertCanContinue();
      store.setState({ status: 'saving' });
      lastWrite = mapRejection(write(), 'notSaved');
      return lastWrite;
    }

    return job;
  }

  async function getFinalState(job, performWork) {
    try {
      job.assertCanContinue();
      const result = await performWork(job);
      return result ? { status: 'done', result } : IDLE_STATE;
    } catch (error) {
      const isExplained = error instanceof TransferError;
      return {
        status: 'failed',
        error: isExplained ? error : new TransferError('unexpected'),
      };
    }
  }

  /** Runs `performWork(job)`. Never rejects: the outcome goes to the store. */
  async function runJob(kind, performWork) {
    if (currentJob) {
      return;
    }
    const job = createJob();
    currentJob = job;
    store.setState({ ...IDLE_STATE, kind, status: 'running' });
    const finalState = await getFinalState(job, performWork);
    if (job === currentJob) {
      currentJob = null;
      store.setState(finalState);
    }
  }

  function abortJob() {
    currentJob = null;
    store.setState(IDLE_STATE);
  }

  /** Stops a job that has written nothing yet, and clears the last outcome. */
  function cancelJob() {
    if (store.getState().status !== 'saving') {
      abortJob();
    }
  }

  async function reset() {
    abortJob();
    await lastWrite.catch(() => {});
  }

  return { store, runJob, cancelJob, reset, dispose: abortJob };
}
