import type { ReactElement } from 'react';
import { Chip, ChipGroup, Field, type FieldBinding } from '../../components';
import { useLiveRecords } from '../../hooks/open-trip-hooks';
import { useParticipants } from '../../hooks/useParticipants';

export interface AssigneeFieldProps extends FieldBinding<string | null | undefined> {
  tripId: string;
}

const LABEL = 'Assigned to';

export function AssigneeField({
  tripId,
  value,
  error,
  onChange,
}: AssigneeFieldProps): ReactElement {
  const { getLabel } = useParticipants(tripId);
  const memberOptions = useLiveRecords(tripId, 'tripMember')
    .filter(({ status }) => status !== 'removed')
    .map((member) => ({ id: member.id, label: getLabel(member.id) }));
  return (
    <Field label={LABEL} error={error}>
      <ChipGroup role="radiogroup" aria-label={LABEL}>
        {[{ id: null, label: 'Everyone' }, ...memberOptions].map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
