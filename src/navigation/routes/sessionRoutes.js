import { LapDetailScreen } from '../../screens/LapDetailScreen';
import { SessionSummaryScreen } from '../../screens/SessionSummaryScreen';

export const sessionRoutes = {
  SessionSummary: SessionSummaryScreen,
  LapDetail: LapDetailScreen,
};
