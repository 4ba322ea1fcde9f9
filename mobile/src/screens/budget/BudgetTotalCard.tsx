import type { BudgetSummary, Trip } from '@daybyday/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, ProgressBar, Row, Text } from '../../components';
import { useMoneyFormatter } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { SPACING } from '../../theme';
import { BudgetLimitSheet } from './BudgetLimitSheet';
import { describeCategoryTotals } from './describe-categories';
import { TripCurrencySheet } from './TripCurrencySheet';

export interface BudgetTotalCardProps {
  trip: Trip;
  summary: BudgetSummary;
}

export function BudgetTotalCard({ trip, summary }: BudgetTotalCardProps): ReactElement {
  const { budgetLimitMinor: limitMinor } = trip;
  const { totalMinor, categoryTotals } = summary;
  const canEdit = useCanEdit(trip.id);
  const { formatMoney } = useMoneyFormatter();
  const [openSheet, setOpenSheet] = useState<'limit' | 'currency' | null>(null);
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, trip.currency);
  return (
    <Card gap="md">
      <Row justify="space-between" shouldWrap>
        <Row align="baseline" gap={undefined} shouldWrap style={styles.amounts}>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(totalMinor)}
          </Text>
          <Text variant="heading" color="textSecondary">
            {limitMinor === null ? 'spent' : `/ ${formatAmount(limitMinor)}`}
          </Text>
        </Row>
        {limitMinor !== null && totalMinor > limitMinor && (
          <Badge
            tone="warning"
            icon={TriangleAlert}
            label={`${formatAmount(totalMinor - limitMinor)} over`}
          />
        )}
        {limitMinor !== null && totalMinor <= limitMinor && (
          <Badge tone="accent" label={`${formatAmount(limitMinor - totalMinor)} left`} />
        )}
      </Row>
      {limitMinor !== null && (
        <ProgressBar
          label="Budget"
          value={totalMinor}
          max={limitMinor}
          valueText={`${formatAmount(totalMinor)} of ${formatAmount(limitMinor)}`}
        />
      )}
      {categoryTotals.length > 0 && (
        <Text variant="meta">{describeCategoryTotals(categoryTotals, formatAmount)}</Text>
      )}
      {canEdit && (
        <Row gap="sm" shouldWrap>
          <Button
            label={limitMinor === null ? 'Set a limit' : 'Edit limit'}
            variant="outline"
            size="compact"
            isFlexible
            onPress={() => setOpenSheet('limit')}
          />
          <Button
            label="Currency"
            variant="outline"
            size="compact"
            isFlexible
            onPress={() => setOpenSheet('currency')}
          />
        </Row>
      )}
      <BudgetLimitSheet
        trip={trip}
        isOpen={openSheet === 'limit'}
        onClose={() => setOpenSheet(null)}
      />
      <TripCurrencySheet
        trip={trip}
        isOpen={openSheet === 'currency'}
        onClose={() => setOpenSheet(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ amounts: { maxWidth: '100%', columnGap: SPACING.sm } });
