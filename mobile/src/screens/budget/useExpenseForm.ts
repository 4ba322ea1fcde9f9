import {
  buildCreateOp,
  buildSplitFields,
  buildUpdateExpenseOps,
  convertToWallClock,
  createId,
  findPlanEvent,
  isTravelling,
  type Expense,
  type TripPlan,
} from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDiscardPrompt, useFormSubmit, useZodForm, type FormSubmission } from '../../components';
import { useMoneyFormatter } from '../../format';
import { useCommitForm } from '../../hooks/edit-hooks';
import { useNow } from '../../hooks/useNow';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useParticipants } from '../../hooks/useParticipants';
import type { RootParamList } from '../../routes/routes';
import {
  convertPriceToFormValues,
  convertToFormValues,
  createExpenseFormSchema,
  type ExpenseFormControl,
  type ExpenseFormValues,
} from './expense-form';

export interface ExpenseForm extends FormSubmission<void> {
  control: ExpenseFormControl;
  /** The expense as it was when the editor opened; undefined for a new one. */
  expense: Expense | undefined;
  closeEditor(): void;
}

function useNewExpenseValues(plan: TripPlan): ExpenseFormValues {
  const { participants, ownMemberId } = useParticipants(plan.id);
  const shareCounts = participants.filter(isTravelling).map(({ id }) => [id, 1]);
  const today = convertToWallClock(useNow(), plan.timezone).date;
  return {
    amount: '',
    isRefund: false,
    currency: plan.currency,
    rate: '',
    note: '',
    category: 'food',
    dayId: plan.days.find((day) => day.date === today)?.id ?? null,
    payerId: ownMemberId,
    split: { method: 'equal', shareCountById: Object.fromEntries(shareCounts), amountTextById: {} },
  };
}

export function useExpenseForm(
  plan: TripPlan,
  { expenseId, bookedEventId }: RootParamList['ExpenseEditor'],
): ExpenseForm {
  const navigation = useNavigation();
  const commitChangeSet = useCommitForm(plan.id);
  const formatter = useMoneyFormatter();
  // Comparing with the state at opening leaves alone the fields that a companion edits meanwhile.
  const [initialState] = useState(useTripState(plan.id));
  const expense = initialState.expense.get(expenseId ?? '');
  const bookedEvent = findPlanEvent(plan, bookedEventId ?? '');
  const newExpenseValues = {
    ...useNewExpenseValues(plan),
    ...(bookedEvent && convertPriceToFormValues(initialState, bookedEvent, formatter)),
  };
  const form = useZodForm(
    createExpenseFormSchema(plan.currency, formatter.decimalSeparator),
    expense ? convertToFormValues(initialState, expense, formatter) : newExpenseValues,
  );
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submission = useFormSubmit(form, async (output) => {
    const fields = { ...output.fields, ...buildSplitFields(initialState, output, expense) };
    await commitChangeSet({
      description: { code: 'expense_saved', note: fields.note ?? '', isNew: !expense },
      buildOps: () =>
        expense
          ? buildUpdateExpenseOps(initialState, expense, fields)
          : [
              buildCreateOp(
                initialState,
                'expense',
                bookedEvent?.booking?.id ?? createId(),
                fields,
              ),
            ],
    });
    closeEditor();
  });
  return { ...submission, control: form.control, expense, closeEditor };
}
