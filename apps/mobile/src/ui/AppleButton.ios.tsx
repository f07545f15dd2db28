import * as Apple from 'expo-apple-authentication';

import type * as Elsewhere from './AppleButton';
import { dark, useTheme } from './theme';

/** Apple's review expects its own button. */
export const AppleButton: typeof Elsewhere.AppleButton = ({ onPress }) => (
  <Apple.AppleAuthenticationButton
    buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
    buttonStyle={Apple.AppleAuthenticationButtonStyle[useTheme() === dark ? 'WHITE' : 'BLACK']}
    cornerRadius={14}
    style={{ height: 50 }}
    onPress={onPress}
  />
);
