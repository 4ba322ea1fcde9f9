import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BodyInsetContext, Card } from '../../components';
import { SPACING } from '../../theme';

/** Fills the body of the screen. */
export function MapCard({ children }: { children: ReactNode }): ReactElement {
  const marginBottom = useContext(BodyInsetContext);
  return (
    <Card padding="none" isFlexible style={[styles.card, { marginBottom }]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
});
