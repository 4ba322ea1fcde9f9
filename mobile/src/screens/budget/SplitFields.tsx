import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup, Field, toggleItem } from '../../components';
import { capitalizeText } from '../../format';
import type { ExpenseFormControl } from './expense-form';
import { useMemberNames } from './useMemberNames';

export interface SplitFieldsProps {
  tripId: string;
  control: ExpenseFormControl;
}

/** Offers the active members, and former members whom the expense names. A solo trip shows nothing. */
export function SplitFields({ tripId, control }: SplitFieldsProps): ReactElement | null {
  const { activeMembers, getMemberName } = useMemberNames(tripId);
  const payer = useController({ control, name: 'paidByMemberId' }).field;
  const split = useController({ control, name: 'splitMemberIds' }).field;
  const memberIds = Array.from(
    new Set([
      ...activeMembers.map(({ id }) => id),
      ...split.value,
      ...(payer.value ? [payer.value] : []),
    ]),
  );
  if (memberIds.length < 2) {
    return null;
  }

  return (
    <>
      <Field label="Paid by">
        <ChipGroup>
          {memberIds.map((id) => (
            <Chip
              key={id}
              role="radio"
              label={capitalizeText(getMemberName(id))}
              isSelected={payer.value === id}
              onPress={() => payer.onChange(id)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field
        label="Split equally between"
        hint={split.value.length === 0 ? 'Nobody will owe anything for this.' : undefined}
      >
        <ChipGroup>
          {memberIds.map((id) => (
            <Chip
              key={id}
              role="checkbox"
              label={capitalizeText(getMemberName(id))}
              isSelected={split.value.includes(id)}
              onPress={() => split.onChange(toggleItem(split.value, id))}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}
