// A `setupFilesAfterEnv` file: puts a stand-in behind each device module. Tests drive `device`.
import { resetDevice } from './device';

jest.mock('../location', () => jest.requireActual('./standIns').location);
jest.mock('../share', () => jest.requireActual('./standIns').share);
jest.mock('../pdf', () => jest.requireActual('./standIns').pdf);
jest.mock('../pickFile', () => jest.requireActual('./standIns').pickFile);
jest.mock('../notifications', () => jest.requireActual('./standIns').notifications);
jest.mock('../shortcuts', () => jest.requireActual('./standIns').shortcuts);
jest.mock('../haptics', () => jest.requireActual('./standIns').haptics);
jest.mock('../foreground', () => jest.requireActual('./standIns').foreground);

// The Android preset cannot load the real one.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The list draws no rows without a native layout.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

beforeEach(resetDevice);
