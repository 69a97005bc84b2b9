import fs from 'fs';
import { parseArgs } from 'util';
import {
  assertFileSize,
  getExportFormat,
  readRecording,
  writeRecording,
} from '../../src/formats';
import {
  DEFAULT_SETTINGS,
  LEAD_RANGE_SEC,
} from '../../src/storage/settingsSchema';
import { formatJson, formatTranscript } from './formatReport';
import { replaySession } from './replaySession';

const USAGE =
  'usage: npm run -s replay -- FILE... [--lead N] [--detail basic|full] [--no-timers] [--json] [--export OUT.gpx|.csv|.vbo]';

function parseCommandLine() {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      lead: { type: 'string', default: String(DEFAULT_SETTINGS.leadSec) },
      detail: { type: 'string', default: DEFAULT_SETTINGS.detail },
      'no-timers': { type: 'boolean' },
      json: { type: 'boolean' },
      export: { type: 'string' },
    },
  });
  const leadSec = Number(values.lead);
  const { min, max } = LEAD_RANGE_SEC;
  if (filePaths.length === 0) {
    throw new Error(USAGE);
  }
  if (!(leadSec >= min && leadSec <= max)) {
    throw new Error(`--lead must be ${min} to ${max}, not "${values.lead}".`);
  }
  if (!['basic', 'full'].includes(values.detail)) {
    throw new Error(`--detail must be basic or full, not "${values.detail}".`);
  }
  if (values.export && filePaths.length > 1) {
    throw new Error('--export writes one session; pass one FILE.');
  }
  return {
    filePaths,
    options: {
      leadSec,
      detail: values.detail,
      hasTimers: !values['no-timers'],
    },
    formatReport: values.json ? formatJson : formatTranscript,
    exportPath: values.export,
    exportFormat: values.export && getExportFormat(values.export),
  };
}

async function replayFile(
  filePath,
  { options, formatReport, exportPath, exportFormat },
) {
  assertFileSize(fs.statSync(filePath).size);
  const { name, fixes } = readRecording(fs.readFileSync(filePath, 'utf8'));
  const { report, loadRecording } = await replaySession(fixes, options);
  if (exportPath) {
    const recording = await loadRecording();
    fs.writeFileSync(
      exportPath,
      writeRecording(exportFormat, {
        ...recording,
        name: name ?? recording.name,
      }),
    );
  }
  console.log(formatReport(report, filePath));
}

function reportError(subject, error) {
  console.error(`${subject}: ${error.message.split('\n')[0]}`);
  process.exitCode = 1;
}

async function runCommand() {
  const command = parseCommandLine();
  for (const filePath of command.filePaths) {
    await replayFile(filePath, command).catch(error =>
      reportError(filePath, error),
    );
  }
}

runCommand().catch(error => reportError('replay', error));
