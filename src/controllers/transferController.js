import { createBackup, restoreBackup } from './transferBackup';
import { exportRecording, shareLapCard } from './transferExport';
import { importRecording } from './transferImport';
import { createJobRunner } from './transferJobRunner';

/** Moves data in and out of the app. Each action reports through `store`. */
export function createTransferController(runtime) {
  const { runJob, ...jobControls } = createJobRunner(runtime.drive);
  return {
    ...jobControls,
    importRecording: () =>
      runJob('import', job => importRecording(runtime, job)),
    exportRecording: request =>
      runJob('export', job => exportRecording(runtime, job, request)),
    shareLapCard: request =>
      runJob('lapCard', () => shareLapCard(runtime, request)),
    createBackup: () => runJob('backup', job => createBackup(runtime, job)),
    restoreBackup: () => runJob('restore', job => restoreBackup(runtime, job)),
  };
}
