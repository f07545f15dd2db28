import type { Agorot } from '@shiftpay/records';
import type { ReactElement, ReactNode } from 'react';

import { money } from '../messages/format';
import { Card, Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

export interface Stat {
  label: string;
  value: string;
  testID?: string;
}

interface Props {
  label: string;
  amount: Agorot;
  testID: string;
  stats: Stat[];
  /** Gives way to another card, whose amount matters more just now. */
  quiet?: boolean;
  children?: ReactNode;
}

/** In agorot. From a million shekels on, the large face wraps on a small phone. */
const TOO_WIDE = 100_000_000;

/** A screen's main amount, over the figures that go with it. */
export function HeroCard({
  label,
  amount,
  testID,
  stats,
  quiet = false,
  children,
}: Props): ReactElement {
  const [ink, muted] = quiet ? (['text', 'muted'] as const) : (['onHero', 'heroMuted'] as const);
  return (
    <Card color={quiet ? 'card' : 'hero'}>
      <Stack gap={0}>
        <Text color={muted}>{label}</Text>
        <Text variant={quiet || amount >= TOO_WIDE ? 'figure' : 'hero'} color={ink} testID={testID}>
          {money(amount)}
        </Text>
      </Stack>
      <Row wrap gap={24}>
        {stats.map((stat) => (
          <Stack key={stat.label} gap={0}>
            <Text variant="small" color={muted}>
              {stat.label}
            </Text>
            <Text variant="title" color={ink} testID={stat.testID}>
              {stat.value}
            </Text>
          </Stack>
        ))}
      </Row>
      {children}
    </Card>
  );
}
