import { useState, type ReactElement } from 'react';

import { t } from '../messages/he';
import { Button } from '../ui/controls';
import { Text } from '../ui/Text';

export function ExportButton({
  label,
  make,
}: {
  label: string;
  make: () => Promise<void>;
}): ReactElement {
  const [failed, setFailed] = useState(false);
  return (
    <>
      <Button
        quiet
        label={label}
        onPress={() =>
          make().then(
            () => setFailed(false),
            () => setFailed(true),
          )
        }
      />
      {failed ? <Text color="danger">{t.exportFailed}</Text> : null}
    </>
  );
}
