import { SafetyNoticeReviewScreen } from '../../screens/SafetyNoticeReviewScreen';

export const settingsRoutes = { SafetyNoticeReview: SafetyNoticeReviewScreen };
