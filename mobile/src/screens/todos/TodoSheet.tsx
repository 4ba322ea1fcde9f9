import {
  addDaysToDate,
  buildCreateOp,
  buildUpdateOps,
  createId,
  findAssignee,
  hasCompanions,
  listDifferentFields,
  MAX_TRIP_DAYS,
  pickValues,
  TODO_REMINDER_TIME,
  todoFieldsSchema,
  type Todo,
} from '@daybyday/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import {
  BottomSheet,
  Button,
  DateTimeField,
  FormField,
  FormTextField,
  useConfirmedClose,
  useFormSubmit,
  useZodForm,
} from '../../components';
import { useFormatters } from '../../format';
import { useCommitForm } from '../../hooks/edit-hooks';
import { useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import { useDeviceDate } from '../../hooks/useDeviceDate';
import { AssigneeField } from './AssigneeField';
import { useTodoActions } from './useTodoActions';

export interface TodoSheetProps {
  tripId: string;
  /** Undefined for a new to-do. */
  todo?: Todo;
  onClose: () => void;
}

const todoFormSchema = todoFieldsSchema.pick({ text: true, dueDate: true, assigneeMemberId: true });

export function TodoSheet({ tripId, todo, onClose }: TodoSheetProps): ReactElement {
  const tripState = useTripState(tripId);
  const { endDate } = useTripPlan(tripId);
  const today = useDeviceDate();
  const { formatTime } = useFormatters();
  const commitForm = useCommitForm(tripId);
  const { deleteTodo } = useTodoActions(tripId);
  const [initialValues] = useState({
    text: todo?.text ?? '',
    dueDate: todo?.dueDate ?? null,
    assigneeMemberId: (todo && findAssignee(tripState, todo)?.id) ?? null,
  });
  const form = useZodForm(todoFormSchema, initialValues);
  const requestClose = useConfirmedClose(form.formState.isDirty, onClose);
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (values) => {
    // An untouched field must not overwrite what a companion wrote in the meantime.
    const changes = pickValues(values, listDifferentFields(initialValues, values));
    await commitForm({
      description: { code: 'todo_saved', name: values.text, isNew: !todo },
      buildOps: (state) =>
        todo
          ? buildUpdateOps(state, 'todo', todo.id, changes)
          : [buildCreateOp(state, 'todo', createId(), values)],
    });
    onClose();
  });

  return (
    <BottomSheet isOpen title={todo ? 'Edit to-do' : 'New to-do'} onClose={requestClose}>
      <FormTextField
        control={form.control}
        name="text"
        label="What needs doing"
        placeholder="Renew passport, book the car"
        autoFocus={!todo}
      />
      <FormField
        control={form.control}
        name="dueDate"
        render={({ value = null, ...binding }) => (
          <DateTimeField
            {...binding}
            mode="date"
            label="Due date"
            placeholder="None"
            hint={`Reminds at ${formatTime(TODO_REMINDER_TIME)} that day.`}
            icon={CalendarDays}
            value={value}
            initialValue={today}
            // The reminders of a trip that ended longer ago are not read; see `hasCertainlyEnded`.
            maximumDate={[today, addDaysToDate(endDate, MAX_TRIP_DAYS)].sort()[1]}
            onClear={() => binding.onChange(null)}
          />
        )}
      />
      {hasCompanions(tripState) && (
        <FormField
          control={form.control}
          name="assigneeMemberId"
          render={(binding) => <AssigneeField tripId={tripId} {...binding} />}
        />
      )}
      {errorBanner}
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
      {todo && (
        <Button
          label="Delete to-do"
          icon={Trash}
          variant="destructive"
          onPress={() => {
            onClose();
            deleteTodo(todo);
          }}
        />
      )}
    </BottomSheet>
  );
}
