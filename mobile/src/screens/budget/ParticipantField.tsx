import type { ReactElement } from 'react';
import { Chip, ChipGroup, Field } from '../../components';
import { useParticipants } from '../../hooks/useParticipants';

export interface ParticipantFieldProps {
  tripId: string;
  label: string;
  participantIds: string[];
  value: string | null;
  onChange: (participantId: string) => void;
}

/** Picks one of `participantIds`. */
export function ParticipantField({
  tripId,
  label,
  participantIds,
  value,
  onChange,
}: ParticipantFieldProps): ReactElement {
  const { getLabel } = useParticipants(tripId);
  return (
    <Field label={label}>
      <ChipGroup>
        {participantIds.map((id) => (
          <Chip
            key={id}
            role="radio"
            label={getLabel(id)}
            isSelected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
