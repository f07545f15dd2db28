import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AbsenceType, IsoDate, Month } from '@shiftpay/records';

export interface WorkplaceMonth {
  workplaceId: string;
  month: Month;
}

export type TabRoutes = {
  Home: undefined;
  Shifts: undefined;
  Calendar: { month?: Month } | undefined;
  Payslip: Partial<WorkplaceMonth> | undefined;
  Settings: undefined;
};

/** Features reach each other only by these names. */
export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  ShiftEdit: { shiftId?: string; workplaceId?: string; date?: IsoDate } | undefined;
  UsualShifts: { workplaceId?: string } | undefined;
  AbsenceEdit:
    { absenceId?: string; workplaceId?: string; date?: IsoDate; type?: AbsenceType } | undefined;
  Absences: { workplaceId?: string } | undefined;

  Workplaces: undefined;
  WorkplaceEdit: { workplaceId?: string } | undefined;
  MarkedDates: { workplaceId: string };
  TaxProfile: undefined;
  CreditPoints: undefined;

  Check: WorkplaceMonth;
  Year: { year?: number; workplaceId?: string } | undefined;

  Location: undefined;
  About: undefined;
  Account: undefined;
  Conflicts: undefined;
  Data: undefined;
  Import: undefined;
};
