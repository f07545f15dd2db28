import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';

interface Props {
  title: string;
  /** Its state in a line, shown while it is folded. */
  summary?: string;
  startsOpen?: boolean;
  /** An error inside keeps it open. */
  hasError?: boolean;
  children: ReactNode;
}

/** A row of a `List` that unfolds into fields. */
export function Group({
  title,
  summary,
  startsOpen = false,
  hasError = false,
  children,
}: Props): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  if (hasError && !open) setOpen(true);
  return (
    <View>
      <ListRow
        strong
        title={title}
        subtitle={open ? undefined : summary}
        expanded={open}
        end={open ? 'up' : 'down'}
        onPress={() => setOpen(!open)}
      />
      {open ? <View style={{ padding: 16, paddingTop: 2, gap: 14 }}>{children}</View> : null}
    </View>
  );
}
