import type { SlipCheck } from '@shiftpay/engine';
import type { ReactElement } from 'react';

import { t } from '../../messages';
import { joined } from '../../messages/format';
import { List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { comparedCells } from './checkTexts';

/** Each line typed from the employer's payslip, against the log's. */
export function Comparison({ lines }: Pick<SlipCheck, 'lines'>): ReactElement {
  return (
    <List title={t('check.lines')}>
      {lines.map((line, index) => {
        const [name, ours, theirs] = comparedCells(line);
        return (
          <ListRow
            key={index}
            icon={line.same ? 'check' : 'differs'}
            color={line.same ? 'good' : 'danger'}
            title={name}
            value={theirs}
            subtitle={joined(line.same && t('check.same'), `${t('check.ours')}: ${ours}`)}
          />
        );
      })}
    </List>
  );
}
