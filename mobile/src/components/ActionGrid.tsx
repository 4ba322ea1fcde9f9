import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../theme';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface GridAction {
  label: string;
  icon: IconComponent;
}

export interface ActionGridProps<Action extends GridAction> {
  actions: Action[];
  onSelect: (action: Action) => void;
}

/** In a narrower window, or with larger text, four columns would break a label within a word. */
const MIN_WIDTH_FOR_FOUR_COLUMNS = 310;

export function ActionGrid<Action extends GridAction>({
  actions,
  onSelect,
}: ActionGridProps<Action>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= MIN_WIDTH_FOR_FOUR_COLUMNS ? '25%' : '50%';
  return (
    <Card padding="rows" style={styles.grid}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          aria-label={action.label}
          style={[styles.cell, { width: cellWidth }]}
          onPress={() => onSelect(action)}
        >
          <IconTile icon={action.icon} />
          <Text variant="caption" color="textPrimary" align="center">
            {action.label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xs },
  cell: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
