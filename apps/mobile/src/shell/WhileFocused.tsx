import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BooksContext, useBooks } from '../books/books';

/** A screen out of sight keeps the records that it last showed, so that a write redraws only the one in view. */
export function WhileFocused({ children }: { children: ReactElement }): ReactElement {
  const books = useBooks();
  const [shown, setShown] = useState(books);
  const focused = useIsFocused();
  if (focused && shown !== books) setShown(books);
  return <BooksContext value={focused ? books : shown}>{children}</BooksContext>;
}

export const whileFocused = ({ children }: { children: ReactElement }): ReactElement => (
  <WhileFocused>{children}</WhileFocused>
);
