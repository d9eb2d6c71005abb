import type { ComponentProps, ReactElement } from 'react';
import { Row } from './Layout';
import { Pill } from './Pill';

export function PillRow({ pills }: { pills: ComponentProps<typeof Pill>[] }): ReactElement | null {
  if (pills.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </Row>
  );
}
