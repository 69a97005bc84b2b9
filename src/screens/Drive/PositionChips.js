import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '../../components/ui';
import { colors } from '../../constants/theme';
import { selectHasPosition } from '../../controllers/driveSelectors';
import { useDriveState } from './useDriveState';

const CHIPS = [
  {
    id: 'waitingForGps',
    icon: Locate,
    color: colors.grey,
    isVisible: state => !selectHasPosition(state),
  },
  {
    id: 'weakGps',
    icon: TriangleAlert,
    color: colors.amber,
    isVisible: state => state.isWeakGps,
  },
  {
    id: 'signalLost',
    icon: LocateOff,
    color: colors.lightRed,
    isVisible: state => state.isSignalLost,
  },
  {
    id: 'wrongWay',
    icon: OctagonAlert,
    color: colors.lightRed,
    isVisible: state => state.isWrongWay,
  },
];

function selectVisibleChips(state) {
  return CHIPS.filter(chip => chip.isVisible(state));
}

export function PositionChips() {
  const { t } = useTranslation();
  const chips = useDriveState(useShallow(selectVisibleChips));
  return chips.map(({ id, icon, color }) => (
    <Chip key={id} label={t(`drive.chips.${id}`)} icon={icon} color={color} />
  ));
}
