import { EXPLORE_FILTERS, type ExploreFilter } from '@daybyday/core';
import { memo, type ReactElement } from 'react';
import { Chip, ChipStrip } from '../../components';

export interface FilterStripProps {
  value: ExploreFilter;
  onChange: (filter: ExploreFilter) => void;
}

const FILTER_LABELS: Record<ExploreFilter, string> = {
  sights: 'Top sights',
  food: 'Food',
  cafes: 'Cafés',
  indoors: 'Indoors',
  children: 'With children',
  nightlife: 'Nightlife',
};

export const FilterStrip = memo(function FilterStrip({
  value,
  onChange,
}: FilterStripProps): ReactElement {
  return (
    <ChipStrip accessibilityLabel="Kind of place">
      {EXPLORE_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={FILTER_LABELS[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipStrip>
  );
});
