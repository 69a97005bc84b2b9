import { HelpScreen } from '../../screens/HelpScreen';
import { PlacesScreen } from '../../screens/PlacesScreen';
import { WebcamScreen } from '../../screens/WebcamScreen';

export const trackInfoRoutes = {
  Help: HelpScreen,
  Places: PlacesScreen,
  Webcam: WebcamScreen,
};
