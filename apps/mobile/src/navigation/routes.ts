import { useNavigation, type NavigationProp } from '@react-navigation/native';

/** Features reach each other only by these names. */
export type StackRoutes = Record<'Onboarding' | 'Tabs', undefined> &
  Record<'ShiftEdit' | 'WorkplaceEdit', { id?: string }>;

export function useRoutes(): NavigationProp<StackRoutes> {
  return useNavigation();
}
