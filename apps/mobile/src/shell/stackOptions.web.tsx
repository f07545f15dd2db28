import { useIsFocused } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../messages';
import { nextTask } from '../platform/clock';
import { IconButton } from '../ui/Button';
import { outOfSight } from '../ui/flow';
import { Header } from '../ui/Screen';
import type * as Phone from './stackOptions';

function StackHeader({ back, options, navigation }: NativeStackHeaderProps): ReactElement {
  const focused = useIsFocused();
  const button = (
    <View style={!focused && outOfSight}>
      <IconButton
        icon="back"
        color="text"
        label={t('back')}
        onPress={() => nextTask().then(navigation.goBack)}
      />
    </View>
  );
  return <Header start={back && button}>{options.title}</Header>;
}

export const stackOptions: typeof Phone.stackOptions = ({ ground }) => ({
  // Any other presentation drops the layout of the screens beneath, and a list then measures its rows as empty.
  presentation: 'transparentModal',
  contentStyle: { backgroundColor: ground },
  header: (props) => <StackHeader {...props} />,
});
