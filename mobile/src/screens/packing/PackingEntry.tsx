import { PACKING_CATEGORIES, parsePackingItems } from '@daybyday/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { Chip, IconButton, TextField } from '../../components';
import { SPACING } from '../../theme';
import { usePackingActions } from './usePackingActions';

export interface PackingEntryProps {
  tripId: string;
}

export function PackingEntry({ tripId }: PackingEntryProps): ReactElement {
  const { addItems } = usePackingActions(tripId);
  const [category, setCategory] = useState(PACKING_CATEGORIES[0]);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  /** Clears the field at once so that the next item can be typed, and restores it on failure. */
  async function submitItems(): Promise<void> {
    setText('');
    setErrorMessage(undefined);
    try {
      await addItems(parsePackingItems(text).map((name) => ({ text: name, category })));
    } catch (error) {
      setText((nextText) => text + nextText);
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.categories}
      >
        {PACKING_CATEGORIES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === category}
            onPress={() => setCategory(name)}
          />
        ))}
      </ScrollView>
      <TextField
        label="Add items"
        isLabelHidden
        placeholder="Add items: socks, hat"
        value={text}
        error={errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChange={setText}
        onSubmitEditing={submitItems}
        trailing={
          <IconButton
            icon={Plus}
            label="Add"
            isDisabled={text.trim() === ''}
            onPress={submitItems}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ categories: { gap: SPACING.sm } });
