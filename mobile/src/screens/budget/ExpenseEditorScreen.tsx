import { isSettlement, type Expense } from '@daybyday/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, IconButton, InvalidFieldHint, Screen, useRunAction } from '../../components';
import { useConfirm } from '../../hooks/useConfirm';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { AmountFields } from './AmountFields';
import { ExactSplitTotal } from './ExactSplitTotal';
import { SpendingFields } from './SpendingFields';
import { useDeleteExpense } from './useDeleteExpense';
import { useExpenseForm } from './useExpenseForm';

export function ExpenseEditorScreen({ route }: RouteProps<'ExpenseEditor'>): ReactElement {
  const { tripId } = route.params;
  const plan = useTripPlan(tripId);
  const { control, expense, submitForm, isSubmitting, errorBanner, closeEditor } = useExpenseForm(
    plan,
    route.params,
  );
  const { errors } = useFormState({ control });
  const hasOtherErrors = Object.keys(errors).some((name) => name !== 'split');
  const deleteExpense = useDeleteExpense(tripId);
  const confirmAction = useConfirm();
  const runAction = useRunAction();
  const isRepayment = expense !== undefined && isSettlement(expense);
  const noun = isRepayment ? 'payment' : 'expense';

  async function confirmDeletion(storedExpense: Expense): Promise<void> {
    if (await confirmAction({ title: `Delete this ${noun}?`, confirmLabel: 'Delete' })) {
      await deleteExpense(storedExpense);
      closeEditor();
    }
  }

  const footer = (
    <>
      {errorBanner}
      <ExactSplitTotal control={control} isInvalid={errors.split !== undefined} />
      {hasOtherErrors && <InvalidFieldHint errors={errors} />}
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen
      title={expense ? `Edit ${noun}` : 'New expense'}
      subtitle={plan.title}
      action={
        expense && (
          <IconButton
            icon={Trash}
            label={`Delete ${noun}`}
            onPress={() => runAction(() => confirmDeletion(expense))}
          />
        )
      }
      footer={footer}
    >
      <AmountFields trip={plan} control={control} canBeRefund={!isRepayment} />
      {!isRepayment && <SpendingFields plan={plan} control={control} />}
    </Screen>
  );
}
