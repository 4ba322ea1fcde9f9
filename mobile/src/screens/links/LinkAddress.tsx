import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Stack, Text, Touchable, useCopyText } from '../../components';
import { RADII, SPACING, useTheme } from '../../theme';

/** A link's URL on one line. Pressing it copies the URL. */
export function LinkAddress({ url }: { url: string }): ReactElement {
  const { colors } = useTheme();
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label="Copy link"
      style={[styles.address, { backgroundColor: colors.background }]}
      onPress={() => copyText(url, 'Link copied')}
    >
      <Stack isFlexible>
        <Text variant="caption" numberOfLines={1}>
          {url}
        </Text>
      </Stack>
      <Icon icon={Copy} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sm,
  },
});
