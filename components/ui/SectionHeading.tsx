import type { ReactNode } from 'react';
import { Text } from './Text';

/** Above a group of rows, or between the parts of a list. */
export function SectionHeading({ title, inList }: { title: string; inList?: boolean }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="small"
      weight="medium"
      tone="muted"
      className={inList ? 'px-4 pb-1 pt-3' : 'px-4'}
    >
      {title}
    </Text>
  );
}
