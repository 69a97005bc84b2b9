import { CompareScreen } from '../../screens/CompareScreen';
import { LapPickerScreen } from '../../screens/LapPickerScreen';

export const compareRoutes = {
  Compare: CompareScreen,
  LapPicker: LapPickerScreen,
};
