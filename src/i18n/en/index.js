import about from './about.json';
import cautions from './cautions.json';
import common from './common.json';
import compare from './compare.json';
import device from './device.json';
import drive from './drive.json';
import learn from './learn.json';
import map from './map.json';
import notes from './notes.json';
import onboarding from './onboarding.json';
import sessions from './sessions.json';
import settings from './settings.json';
import trackInfo from './trackInfo.json';
import transfer from './transfer.json';
import visitor from './visitor.json';

export const en = {
  about,
  cautions,
  common,
  compare,
  device,
  drive,
  learn,
  map,
  notes,
  onboarding,
  sessions,
  settings,
  trackInfo,
  transfer,
  visitor,
};
