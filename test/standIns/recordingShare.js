/** A share service that lists what it was given in `sharedFiles`. */
export function createRecordingShare() {
  const sharedFiles = [];
  let outcome = 'shared';

  async function shareFile(file) {
    if (outcome === 'failed') {
      throw new Error('The share sheet failed to open.');
    }
    if (outcome === 'shared') {
      sharedFiles.push(file);
    }
    return outcome === 'shared';
  }

  return {
    sharedFiles,
    shareText: shareFile,
    shareView: ({ fileName, widthPx, heightPx }) =>
      shareFile({ fileName, mimeType: 'image/png', widthPx, heightPx }),
    /** `nextOutcome` is 'shared', 'dismissed' or 'failed'. */
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
