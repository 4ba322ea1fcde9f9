import type { LucideProps } from 'lucide-react-native';
import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../theme';

export type IconComponent = ComponentType<Pick<LucideProps, 'color' | 'size'>>;

export interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, which screen readers skip. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
