import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../format';
import { SPACING, useTheme } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { MapItem } from './map-item';

interface MapItemCardProps {
  item: MapItem;
  width: number;
  onPress: () => void;
  onPressInfo?: () => void;
}

/** The card covers the map, so its text grows less than other text. */
export const MAX_CARD_TEXT_SCALE = 1.4;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CARD_TEXT_SCALE };

export function MapItemCard({ item, width, onPress, onPressInfo }: MapItemCardProps): ReactElement {
  const { colors } = useTheme();
  const { place, meta, description } = item;
  const footer = place.isApproximate ? 'Approximate location' : item.footer;
  return (
    <Card padding="rows" style={[styles.card, { width, borderColor: colors.border }]}>
      <Touchable
        aria-label={joinDetails(place.name, meta, description, footer)}
        style={styles.text}
        onPress={onPress}
      >
        <Text variant="meta" {...LINE_PROPS}>
          {meta}
        </Text>
        <Text variant="heading" {...LINE_PROPS}>
          {place.name}
        </Text>
        {description ? (
          <Text variant="caption" {...LINE_PROPS} numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        {footer ? (
          <Text variant="meta" {...LINE_PROPS}>
            {footer}
          </Text>
        ) : null}
      </Touchable>
      {onPressInfo && (
        <IconButton
          icon={Info}
          label={`About ${place.name}`}
          variant="plain"
          onPress={onPressInfo}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    borderWidth: 1,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, rowGap: 2 },
});
