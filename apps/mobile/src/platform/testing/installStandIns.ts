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

beforeEach(resetDevice);
