import { getMimeType, writeRecordingInSlices } from '../formats';
import { createFileName } from '../formats/fileNames';
import { mapRejection } from '../formats/transferError';

const LAP_CARD_SIZE = { widthPx: 1080, heightPx: 1920 };

export function getExportName(i18n, { session, lap }) {
  return lap
    ? i18n.t('transfer.export.lapName', {
        name: session.name,
        index: lap.index,
      })
    : session.name;
}

function getExportFileName(i18n, { session, lap }, extension) {
  const name = getExportName(i18n, { session, lap });
  return createFileName((lap ?? session).startedAtMs, name, extension);
}

/** Shares `lap`, or without one all of `session`, as a file in `format`. */
export async function exportRecording(runtime, job, { session, lap, format }) {
  const { services, sessions, i18n } = runtime;
  const fixes = await mapRejection(
    lap ? sessions.loadLapFixes(lap.id) : sessions.loadSessionFixes(session.id),
    'fixesUnreadable',
  );
  const name = getExportName(i18n, { session, lap });
  const text = await job.runSlices(
    writeRecordingInSlices(format, { name, fixes }),
    0,
    100,
  );
  const fileName = getExportFileName(i18n, { session, lap }, format);
  await mapRejection(
    services.share.shareText({ fileName, mimeType: getMimeType(format), text }),
    'shareFailed',
  );
}

/** Shares `view`, the mounted lap card of `lap`, as a PNG. */
export async function shareLapCard({ services, i18n }, { session, lap, view }) {
  const fileName = getExportFileName(i18n, { session, lap }, 'png');
  await mapRejection(
    services.share.shareView({ fileName, view, ...LAP_CARD_SIZE }),
    'shareFailed',
  );
}
