import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONE_COLORS, useTheme, type Tone } from '../theme';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Details between the message and the action. */
  children?: ReactNode;
}

const TONE_ICONS: Record<Tone, IconComponent> = {
  accent: Info,
  neutral: Info,
  warning: TriangleAlert,
  error: CircleAlert,
};

/** A message within a screen, which screen readers announce when it appears. */
export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  action,
  onDismiss,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <Row
      role="alert"
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} size={18} />
      <Stack gap="xs" isFlexible>
        {title && (
          <Text variant="captionStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="caption" color="textPrimary">
          {message}
        </Text>
        {children}
        {action && <Button variant="surface" style={styles.action} {...action} />}
      </Stack>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.md },
  action: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  dismiss: { margin: -SPACING.md, marginLeft: -SPACING.sm },
});
