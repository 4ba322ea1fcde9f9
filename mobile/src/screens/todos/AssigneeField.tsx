import type { ReactElement } from 'react';
import { Chip, ChipGroup, Field, type FieldBinding } from '../../components';
import { useLiveRecords } from '../../hooks/open-trip-hooks';
import { useUser } from '../../hooks/session-hooks';
import { describeAssignee } from './describe-todo';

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
  const userId = useUser().id;
  const memberOptions = useLiveRecords(tripId, 'tripMember')
    .filter(({ status }) => status !== 'removed')
    .map((member) => ({ id: member.id, label: describeAssignee(member, userId) }));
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
