import type { ReactNode } from 'react';
import { View, type Role } from 'react-native';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  footer?: string;
  role?: Role;
  children: ReactNode;
}

/** Rows on one card, under a title. */
export function Group({ title, footer, role = 'group', children }: GroupProps): ReactNode {
  return (
    <View className="gap-2">
      {!!title && <SectionHeading title={title} />}
      <View role={role} aria-label={title} className="overflow-hidden rounded-3xl bg-bar">
        {children}
      </View>
      {!!footer && (
        <Text size="caption" tone="muted" className="px-4">
          {footer}
        </Text>
      )}
    </View>
  );
}
