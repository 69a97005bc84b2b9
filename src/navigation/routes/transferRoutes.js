import { BackupScreen } from '../../screens/BackupScreen';
import { ExportScreen } from '../../screens/ExportScreen';
import { ImportScreen } from '../../screens/ImportScreen';
import { LapCardScreen } from '../../screens/LapCardScreen';

export const transferRoutes = {
  Backup: BackupScreen,
  Export: ExportScreen,
  Import: ImportScreen,
  LapCard: LapCardScreen,
};
