import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BooksContext, useBooks } from '../books/books';
import { outOfSight } from '../ui/flow';
import { common } from '../ui/paint';

interface Props {
  route: { name: string };
  children: ReactElement;
}

const OPEN_AT_LAUNCH = ['Welcome', 'Tabs', 'Home'];

/**
 * A screen out of sight keeps the records that it last showed, so that a write redraws only the one
 * in view. Neither that, nor a screen's first drawing, holds up the answer to a tap.
 */
function WhileFocused({ route, children }: Props): ReactElement {
  const books = useBooks();
  const [shown, setShown] = useState(books);
  const focused = useIsFocused();
  const opened = useDeferredValue(true, OPEN_AT_LAUNCH.includes(route.name));
  if (focused && shown !== books) setShown(books);
  return (
    <View style={[common.fill, !focused && outOfSight]}>
      <BooksContext value={useDeferredValue(focused ? books : shown)}>
        {opened && children}
      </BooksContext>
    </View>
  );
}

export const whileFocused = ({ route, children }: Props): ReactElement => (
  <WhileFocused route={route}>{children}</WhileFocused>
);
