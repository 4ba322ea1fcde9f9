import {
  buildDeleteOp,
  buildUpdateOps,
  getPaidMoney,
  type Expense,
  type Trip,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { Banner, Button, Row, useRunAction } from '../../components';
import { useMoneyFormatter } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useParticipants } from '../../hooks/useParticipants';

export interface DuplicatePaymentBannerProps {
  trip: Trip;
  /** One group from `findDuplicateSettlements`. */
  payments: Expense[];
}

export function DuplicatePaymentBanner({
  trip,
  payments,
}: DuplicatePaymentBannerProps): ReactElement {
  const canEdit = useCanEdit(trip.id);
  const commitChangeSet = useCommitChangeSet(trip.id);
  const runAction = useRunAction();
  const { formatMoney } = useMoneyFormatter();
  const { getName } = useParticipants(trip.id);
  const [{ paidByMemberId, splitMemberIds }] = payments;

  function formatPayment(payment: Expense): string {
    const { amountMinor, currency } = getPaidMoney(payment, trip.currency);
    return formatMoney(amountMinor, currency);
  }

  function keepOnePayment(keptPayment: Expense): Promise<unknown> {
    return commitChangeSet({
      description: { code: 'payment_deleted' },
      buildOps: (state) =>
        payments
          .filter((payment) => payment !== keptPayment)
          .map(({ id }) => buildDeleteOp(state, 'expense', id)),
    });
  }

  function keepAllPayments(): Promise<unknown> {
    return commitChangeSet({
      description: { code: 'payments_confirmed' },
      buildOps: (state) =>
        payments.flatMap(({ id }) =>
          buildUpdateOps(state, 'expense', id, { settlementIndex: null }),
        ),
    });
  }

  const direction = `from ${getName(paidByMemberId)} to ${getName(splitMemberIds[0])}`;
  return (
    <Banner
      title="Is this the same payment?"
      message={`A payment ${direction} was recorded on different phones, as ${payments.map(formatPayment).join(' and ')}. Each one counts for now.`}
    >
      {canEdit && (
        <Row shouldWrap>
          {payments.map((payment) => (
            <Button
              key={payment.id}
              label={`Keep ${formatPayment(payment)}`}
              variant="surface"
              onPress={() => runAction(() => keepOnePayment(payment))}
            />
          ))}
          <Button
            label="They're separate"
            variant="surface"
            onPress={() => runAction(keepAllPayments)}
          />
        </Row>
      )}
    </Banner>
  );
}
