import type { Debt, Trip } from '@daybyday/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { BottomSheet, Button, Card, ListRow, Row, Stack, Text } from '../../components';
import { useDescribeDebt } from '../../hooks/debt-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useParticipants } from '../../hooks/useParticipants';
import { SettleUpForm } from './SettleUpForm';

export interface DebtsCardProps {
  trip: Trip;
  debts: Debt[];
}

/** At the default text size. With less, the button wraps so that no name or amount breaks. */
const MIN_TEXT_WIDTH = 132;

export function DebtsCard({ trip, debts }: DebtsCardProps): ReactElement {
  const canEdit = useCanEdit(trip.id);
  const describeDebt = useDescribeDebt(trip.id);
  const { ownMemberId } = useParticipants(trip.id);
  const { fontScale } = useWindowDimensions();
  const textStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale };
  const ownDebts = debts.filter(
    (debt) => debt.debtorId === ownMemberId || debt.creditorId === ownMemberId,
  );
  const otherDebts = debts.filter((debt) => !ownDebts.includes(debt));
  // The debt outlasts `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ isOpen: boolean; debt?: Debt }>({ isOpen: false });
  const closeSheet = (): void => setSheet({ ...sheet, isOpen: false });
  return (
    <Card gap="sm" padding={debts.length === 0 ? 'rows' : 'regular'}>
      {debts.length === 0 && <ListRow icon={CircleCheck} title="Everyone is settled up" />}
      {[...ownDebts, ...otherDebts].map((debt) => (
        <Row key={debt.debtorId + debt.creditorId} shouldWrap>
          <Stack style={textStyle}>
            <Text variant="bodyStrong">{describeDebt(debt)}</Text>
          </Stack>
          {canEdit && (
            <Button
              label="Settle up"
              accessibilityHint={describeDebt(debt)}
              variant="tonal"
              onPress={() => setSheet({ isOpen: true, debt })}
            />
          )}
        </Row>
      ))}
      <BottomSheet isOpen={sheet.isOpen} title="Settle up" onClose={closeSheet}>
        {sheet.debt && (
          <SettleUpForm
            key={JSON.stringify(sheet.debt)}
            trip={trip}
            debt={sheet.debt}
            onClose={closeSheet}
          />
        )}
      </BottomSheet>
    </Card>
  );
}
