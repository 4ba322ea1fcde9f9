import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** A monospace line below the subtitle. */
  meta?: string;
  /** Text at the end of the row; for example an amount. */
  value?: string;
  icon?: IconComponent;
  /** Colours the icon; `error` also colours the title. */
  tone?: Tone;
  /** Replaces `icon`; for example an `Avatar`. */
  leading?: ReactNode;
  /** Follows the text, inside the pressable area; for example a `Badge`. */
  trailing?: ReactNode;
  /** A control of its own, outside the pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  meta,
  value,
  icon,
  tone,
  leading,
  trailing,
  action,
  hasChevron,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Row isFlexible shouldWrap gap={undefined} style={styles.textAndValue}>
        <Stack style={styles.text}>
          <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'textPrimary'}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {meta ? <Text variant="meta">{meta}</Text> : null}
        </Stack>
        {value ? <Text variant="bodyStrong">{value}</Text> : null}
      </Row>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
  return (
    <Row shouldWrap justify="flex-end">
      <Stack style={styles.main}>
        {onPress ? (
          <Touchable
            style={styles.content}
            isDisabled={isDisabled}
            onPress={onPress}
            {...accessibilityProps}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={styles.content} {...accessibilityProps}>
            {content}
          </View>
        )}
      </Stack>
      {action}
    </Row>
  );
}

// Below a `flexBasis`, a wide value or action wraps to its own line instead of squeezing the text.
const styles = StyleSheet.create({
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 168 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  textAndValue: { columnGap: SPACING.md, rowGap: 2 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 116, rowGap: 2 },
});
