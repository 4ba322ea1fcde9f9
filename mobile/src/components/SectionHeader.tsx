import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  /** On a line of its own, below the title. */
  subtitle?: string;
  /** Monospace text at the end of the row. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({
  title,
  subtitle,
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Row isFlexible shouldWrap gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
        {subtitle ? (
          <Text variant="captionStrong" color="accent" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  subtitle: { width: '100%' },
});
