import { AboutScreen } from '../../screens/AboutScreen';
import { LicenceScreen } from '../../screens/LicenceScreen';
import { LicencesScreen } from '../../screens/LicencesScreen';

export const aboutRoutes = {
  About: AboutScreen,
  Licences: LicencesScreen,
  Licence: LicenceScreen,
};
