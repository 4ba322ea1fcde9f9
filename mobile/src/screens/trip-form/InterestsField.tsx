import { INTERESTS } from '@daybyday/core';
import type { ReactElement } from 'react';
import { Chip, ChipGroup, Field, toggleItem, type FieldBinding } from '../../components';
import { capitalizeText } from '../../format';

export function InterestsField({
  value = [],
  onChange,
}: FieldBinding<string[] | undefined>): ReactElement {
  return (
    <Field label="Interests">
      <ChipGroup role="group" aria-label="Interests">
        {INTERESTS.map((interest) => (
          <Chip
            key={interest}
            role="checkbox"
            label={capitalizeText(interest)}
            isSelected={value.includes(interest)}
            onPress={() => onChange(toggleItem(value, interest))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
