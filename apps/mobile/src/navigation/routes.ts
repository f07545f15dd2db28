import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { IsoDate, Month } from '@shiftpay/records';

import { nextTask } from '../platform/clock';

export type TabRoutes = Record<'Home' | 'Calendar' | 'Shifts' | 'Settings', undefined> & {
  Payslip: { month: Month } | undefined;
};

/** Features reach each other only by these names. */
export type StackRoutes = Record<
  | 'Welcome'
  | 'Setup'
  | 'TaxProfile'
  | 'Sabbath'
  | 'Reminder'
  | 'Account'
  | 'Conflicts'
  | 'Import'
  | 'About',
  undefined
> &
  Record<'SlipEdit' | 'Check', { workplaceId: string; month: Month }> &
  Record<'ShiftEdit' | 'AbsenceEdit', { id?: string; date?: IsoDate }> & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Tips: { id: string };
    WorkplaceEdit: { id?: string; name?: string; hourlyRate?: string };
    RecurringItemEdit: { workplaceId: string; id?: string };
    MarkedDates: { workplaceId: string };
    UsualShiftEdit: { workplaceId: string; start?: number; end?: number };
    Repeat: { workplaceId: string };
    Year: { year: number };
  };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

type Routes = Pick<NativeStackNavigationProp<StackRoutes>, 'navigate' | 'popTo'>;

/** `navigate` waits until the tap that asked for it has been drawn. */
export function useRoutes(): Routes {
  const { navigate, popTo } = useNavigation<Routes>();
  return {
    navigate: (...to: unknown[]) => void nextTask().then(() => Reflect.apply(navigate, null, to)),
    popTo,
  };
}
