import Binoculars from 'lucide-react-native/icons/binoculars';
import Fuel from 'lucide-react-native/icons/fuel';
import SquareParking from 'lucide-react-native/icons/square-parking';

export const PLACE_ICONS = {
  parking: SquareParking,
  viewing: Binoculars,
  fuel: Fuel,
};
