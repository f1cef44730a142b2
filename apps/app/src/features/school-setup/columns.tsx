import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The width of `left` as a multiple of that of `right`. */
  ratio?: number;
}

/** Two columns in the wide layout, and one on a phone. */
export function Columns({ left, right, ratio = 1 }: ColumnsProps): ReactNode {
  if (!useIsWideLayout()) {
    return (
      <Stack>
        {left}
        {right}
      </Stack>
    );
  }
  return (
    <Row gap={12} align="flex-start">
      <Stack flex={ratio}>{left}</Stack>
      <Stack flex={1}>{right}</Stack>
    </Row>
  );
}
