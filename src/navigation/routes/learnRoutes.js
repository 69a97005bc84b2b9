import { CornerDetailScreen } from '../../screens/CornerDetailScreen';
import { CornerGuideScreen } from '../../screens/CornerGuideScreen';
import { OwnNoteScreen } from '../../screens/OwnNoteScreen';
import { QuizScreen } from '../../screens/QuizScreen';
import { RehearsalScreen } from '../../screens/RehearsalScreen';

export const learnRoutes = {
  CornerGuide: CornerGuideScreen,
  CornerDetail: CornerDetailScreen,
  OwnNote: OwnNoteScreen,
  Rehearsal: RehearsalScreen,
  Quiz: QuizScreen,
};
