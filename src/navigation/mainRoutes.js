import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { CornerDetailScreen } from '../screens/CornerDetailScreen';
import { CornerGuideScreen } from '../screens/CornerGuideScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LapCardScreen } from '../screens/LapCardScreen';
import { LapDetailScreen } from '../screens/LapDetailScreen';
import { LapPickerScreen } from '../screens/LapPickerScreen';
import { LicenceScreen } from '../screens/LicenceScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { OwnNoteScreen } from '../screens/OwnNoteScreen';
import { PlacesScreen } from '../screens/PlacesScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { RehearsalScreen } from '../screens/RehearsalScreen';
import { SafetyNoticeReviewScreen } from '../screens/SafetyNoticeReviewScreen';
import { SessionSummaryScreen } from '../screens/SessionSummaryScreen';
import { WebcamScreen } from '../screens/WebcamScreen';
import { TabNavigator } from './TabNavigator';

// The first route is the initial one.
export const MAIN_ROUTES = {
  Tabs: TabNavigator,
  About: AboutScreen,
  Backup: BackupScreen,
  Compare: CompareScreen,
  CornerDetail: CornerDetailScreen,
  CornerGuide: CornerGuideScreen,
  Export: ExportScreen,
  Help: HelpScreen,
  Import: ImportScreen,
  LapCard: LapCardScreen,
  LapDetail: LapDetailScreen,
  LapPicker: LapPickerScreen,
  Licence: LicenceScreen,
  Licences: LicencesScreen,
  OwnNote: OwnNoteScreen,
  Places: PlacesScreen,
  Quiz: QuizScreen,
  Rehearsal: RehearsalScreen,
  SafetyNoticeReview: SafetyNoticeReviewScreen,
  SessionSummary: SessionSummaryScreen,
  Webcam: WebcamScreen,
};
