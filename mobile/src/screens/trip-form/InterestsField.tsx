import { INTERESTS } from '@daybyday/core';
import type { ReactElement } from 'react';
import { Chip, ChipGroup, Field, type FieldBinding } from '../../components';
import { capitalizeText } from '../../format';

export function InterestsField({
  value = [],
  onChange,
}: FieldBinding<string[] | undefined>): ReactElement {
  function toggleInterest(interest: string): void {
    onChange(
      value.includes(interest) ? value.filter((item) => item !== interest) : [...value, interest],
    );
  }

  return (
    <Field label="Interests">
      <ChipGroup role="group" aria-label="Interests">
        {INTERESTS.map((interest) => (
          <Chip
            key={interest}
            role="checkbox"
            label={capitalizeText(interest)}
            isSelected={value.includes(interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
