import type { ReviewGroup } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, SectionHeader, Stack, Text } from '../../components';
import { SPACING } from '../../theme';
import type { ReviewSection } from './useReviewSelection';

export interface ReviewSectionHeaderProps {
  section: ReviewSection;
  hasSelection: boolean;
  onSelectAll: (isSelected: boolean) => void;
}

const GROUP_TEXTS: Record<ReviewGroup, { title: string; hint?: string }> = {
  near: { title: 'Near this trip' },
  unresolved: {
    title: 'No sure match',
    hint: 'Search for a place, or tick it to save it with an approximate location.',
  },
  far: { title: 'Far from this trip' },
  saved: { title: 'Already saved' },
};

export function ReviewSectionHeader({
  section: { group, items },
  hasSelection,
  onSelectAll,
}: ReviewSectionHeaderProps): ReactElement {
  const { title, hint } = GROUP_TEXTS[group];
  return (
    <Stack gap="xs">
      <SectionHeader
        title={title}
        detail={String(items.length)}
        action={
          items.some(({ place }) => place) && (
            <Button
              label={hasSelection ? 'None' : 'All'}
              aria-label={`${hasSelection ? 'Select none' : 'Select all'}: ${title}`}
              variant="surface"
              onPress={() => onSelectAll(!hasSelection)}
            />
          )
        }
      />
      {hint && (
        <Text variant="caption" style={styles.hint}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
});
