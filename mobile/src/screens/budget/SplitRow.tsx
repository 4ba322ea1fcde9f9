import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Checkbox, Row, Stack, Stepper, Text, TextField } from '../../components';
import { SPACING } from '../../theme';
import type { SplitValues } from './split-form';

export interface SplitRowProps {
  participantId: string;
  label: string;
  /** The participant's part of the amount; undefined if they have none. */
  shareText: string | undefined;
  /** Why their exact amount cannot be read. */
  error: string | undefined;
  values: SplitValues;
  onChange: (values: SplitValues) => void;
}

const MAX_SHARE_COUNT = 99;

/** One participant's control for the chosen method. */
export function SplitRow({
  participantId,
  label,
  shareText,
  error,
  values,
  onChange,
}: SplitRowProps): ReactElement {
  const { method, shareCountById, amountTextById } = values;
  const shareCount = shareCountById[participantId] ?? 0;

  function changeShareCount(count: number): void {
    onChange({ ...values, shareCountById: { ...shareCountById, [participantId]: count } });
  }

  function changeAmountText(text: string): void {
    onChange({ ...values, amountTextById: { ...amountTextById, [participantId]: text } });
  }

  if (method === 'equal') {
    return (
      <Checkbox
        title={label}
        aria-label={label}
        accessibilityHint={shareText}
        trailing={<Text color="textSecondary">{shareText}</Text>}
        value={shareCount > 0}
        onChange={(isSharing) => changeShareCount(isSharing ? 1 : 0)}
      />
    );
  }
  return (
    <Row shouldWrap justify="flex-end" style={styles.row}>
      <Stack style={styles.name}>
        <Text variant="bodyStrong">{label}</Text>
        {method === 'shares' && <Text variant="caption">{shareText ?? 'No share'}</Text>}
      </Stack>
      {method === 'shares' ? (
        <Stepper
          label={`Shares for ${label}`}
          isLabelHidden
          min={0}
          max={MAX_SHARE_COUNT}
          style={styles.control}
          value={shareCount}
          onChange={changeShareCount}
        />
      ) : (
        <TextField
          label={`Amount for ${label}`}
          isLabelHidden
          placeholder="0"
          inputMode="decimal"
          error={error}
          style={styles.control}
          value={amountTextById[participantId] ?? ''}
          onChange={changeAmountText}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  control: { width: 132 },
});
