import type { Expense, Trip } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment, ScreenList, SectionHeader, SHORT_ROW_PROPS } from '../../components';
import { useMoneyFormatter } from '../../format';
import { useParticipants } from '../../hooks/useParticipants';
import { SPACING } from '../../theme';
import { ExpenseRow } from './ExpenseRow';

export interface ExpenseSection {
  title: string;
  expenses: Expense[];
  totalMinor?: number;
}

export interface ExpenseListProps {
  trip: Trip;
  sections: ExpenseSection[];
  header: ReactElement;
}

/** A section's heading, or one of its rows. */
interface ListItem {
  section: ExpenseSection;
  expense?: Expense;
}

/** Each expense is an item of its own, because one section can hold all of a trip's expenses. */
export function ExpenseList({ trip, sections, header }: ExpenseListProps): ReactElement {
  const { currency } = trip;
  const formatter = useMoneyFormatter();
  const people = useParticipants(trip.id);
  const items = sections.flatMap((section): ListItem[] => [
    { section },
    ...section.expenses.map((expense) => ({ section, expense })),
  ]);

  function renderItem({ section, expense }: ListItem): ReactElement {
    const { title, totalMinor, expenses } = section;
    if (!expense) {
      const detail =
        totalMinor === undefined ? undefined : formatter.formatMoney(totalMinor, currency);
      return (
        <View style={styles.heading}>
          <SectionHeader title={title} detail={detail} />
        </View>
      );
    }
    return (
      <CardSegment isFirst={expense === expenses[0]} isLast={expense === expenses.at(-1)}>
        <ExpenseRow expense={expense} currency={currency} people={people} formatter={formatter} />
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={items}
      overrideProps={SHORT_ROW_PROPS}
      keyExtractor={({ section, expense }) => expense?.id ?? section.title}
      getItemType={({ expense }) => (expense ? 'row' : 'heading')}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={null}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
