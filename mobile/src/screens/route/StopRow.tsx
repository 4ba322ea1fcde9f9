import type { RouteStop } from '@daybyday/core';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable, type IconButtonProps } from '../../components';
import { formatCount, joinDetails } from '../../format';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';

export interface StopRowProps {
  stop: RouteStop;
  color: string;
  dateText: string;
  canEdit: boolean;
  canAddNight: boolean;
  onOpenMenu: () => void;
  onChangeNights: (nightCount: number) => void;
  onRemove: () => void;
}

const DOT_SIZE = 10;
export const DOT_CENTER_X = MIN_TOUCH_SIZE - SPACING.sm - DOT_SIZE / 2;

/** Smaller than an `IconButton` to the eye, with the same touch target. */
function StepButton({ icon, label, ...props }: Omit<IconButtonProps, 'variant'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={styles.stepTarget} {...props}>
      <View style={[styles.stepCircle, { borderColor: colors.border }]}>
        <Icon icon={icon} color="textPrimary" size={16} />
      </View>
    </Touchable>
  );
}

export function StopRow({
  stop,
  color,
  dateText,
  canEdit,
  canAddNight,
  ...handlers
}: StopRowProps): ReactElement {
  const { colors } = useTheme();
  const { place, nightCount } = stop;
  const nightText = formatCount(nightCount, 'night');
  const nameAndDates = (
    <>
      <Text variant="bodyStrong">{place.name}</Text>
      <Text variant="meta">{dateText}</Text>
    </>
  );

  function changeNights(nextCount: number): void {
    handlers.onChangeNights(nextCount);
    AccessibilityInfo.announceForAccessibility(`${place.name}: ${formatCount(nextCount, 'night')}`);
  }

  return (
    <Row shouldWrap gap={undefined} style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.handle}>
        {canEdit && <Icon icon={GripVertical} color="textSecondary" size={18} />}
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
      {canEdit ? (
        <Touchable
          aria-label={joinDetails(place.name, dateText, nightText)}
          style={styles.name}
          onPress={handlers.onOpenMenu}
        >
          {nameAndDates}
        </Touchable>
      ) : (
        <View accessible style={styles.name}>
          {nameAndDates}
        </View>
      )}
      <Row gap={undefined} style={styles.stepper}>
        {canEdit &&
          (nightCount > 1 ? (
            <StepButton
              icon={Minus}
              label={`Fewer nights in ${place.name}`}
              // At one night, Remove replaces this button.
              isRepeatable={nightCount > 2}
              onPress={() => changeNights(nightCount - 1)}
            />
          ) : (
            <StepButton icon={Trash} label={`Remove ${place.name}`} onPress={handlers.onRemove} />
          ))}
        <Text variant="meta" color="textPrimary" align="center" style={styles.nights}>
          {nightText}
        </Text>
        {canEdit && (
          <StepButton
            icon={Plus}
            label={`More nights in ${place.name}`}
            isRepeatable
            isDisabled={!canAddNight}
            onPress={() => changeNights(nightCount + 1)}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADII.sm },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingRight: SPACING.sm,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill },
  // The stepper wraps to its own line before a name has to break.
  name: { flexGrow: 1, maxWidth: '80%', justifyContent: 'center' },
  stepper: { marginLeft: 'auto' },
  nights: { minWidth: 66 },
  stepTarget: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE },
  stepCircle: { padding: SPACING.sm, borderWidth: 1, borderRadius: RADII.pill },
});
