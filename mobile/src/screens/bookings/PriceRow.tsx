import type { Booking, PlanEvent } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Button, Row, Stack, Text } from '../../components';
import { useMoneyFormatter } from '../../format';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';

export interface PriceRowProps {
  event: PlanEvent;
  booking: Booking;
}

export function PriceRow({ event, booking }: PriceRowProps): ReactElement | null {
  const { tripId, priceMinor, priceCurrency } = booking;
  const navigation = useNavigation();
  const canEdit = useCanEdit(tripId);
  const formatter = useMoneyFormatter();
  // The expense takes the booking's id, so two companions who both add it make one.
  const hasExpense = useTripState(tripId).expense.get(booking.id)?.isDeleted === false;
  if (priceMinor === null || priceCurrency === null) {
    return null;
  }
  const label = hasExpense ? 'In the budget' : 'Add to budget';
  const target = hasExpense ? { expenseId: booking.id } : { bookedEventId: event.id };
  return (
    <Row shouldWrap justify="space-between">
      <Stack accessible>
        <Text variant="meta">Price</Text>
        <Text variant="bodyStrong">{formatter.formatMoney(priceMinor, priceCurrency)}</Text>
      </Stack>
      {canEdit && (
        <Button
          label={label}
          aria-label={`${label}: ${event.title}`}
          icon={hasExpense ? Check : Wallet}
          variant="text"
          onPress={() => navigation.navigate('ExpenseEditor', { tripId, ...target })}
        />
      )}
    </Row>
  );
}
