import { PACKING_CATEGORIES, parsePackingItems } from '@daybyday/core';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { Chip, IconButton, TextField } from '../../components';
import { useHasCompanions } from '../../hooks/open-trip-hooks';
import { SPACING } from '../../theme';
import { usePackingActions } from './usePackingActions';

export interface PackingEntryProps {
  tripId: string;
}

export function PackingEntry({ tripId }: PackingEntryProps): ReactElement {
  const { addItems } = usePackingActions(tripId);
  const [category, setCategory] = useState(PACKING_CATEGORIES[0]);
  const hasCompanions = useHasCompanions(tripId);
  const [isPersonal, setIsPersonal] = useState(false);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const isEmpty = text.trim() === '';

  /** Clears the field at once so that the next item can be typed, and restores it on failure. */
  async function submitItems(submittedText: string): Promise<void> {
    setText('');
    setErrorMessage(undefined);
    try {
      await addItems(
        parsePackingItems(submittedText).map((name) => ({ text: name, category, isPersonal })),
      );
    } catch (error) {
      setText((nextText) => submittedText + nextText);
      setErrorMessage(getErrorMessage(error));
    }
  }

  /** Adds a pasted list at once. In a single-line field, iOS would join its lines into one item. */
  function changeText(nextText: string): void {
    if (nextText.includes('\n')) {
      submitItems(nextText);
    } else {
      setText(nextText);
    }
  }

  return (
    <>
      <ScrollView
        role="radiogroup"
        accessibilityLabel="Category"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.strip}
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
        placeholder={
          hasCompanions
            ? `Add ${isPersonal ? 'personal' : 'shared'} items`
            : 'Add items: socks, hat'
        }
        value={text}
        error={errorMessage}
        multiline
        returnKeyType="done"
        submitBehavior={isEmpty ? 'blurAndSubmit' : 'submit'}
        onChange={changeText}
        onSubmitEditing={() => submitItems(text)}
        trailing={
          <>
            {hasCompanions && (
              <IconButton
                icon={Lock}
                label="Personal"
                role="checkbox"
                aria-checked={isPersonal}
                variant={isPersonal ? 'primary' : 'plain'}
                onPress={() => setIsPersonal(!isPersonal)}
              />
            )}
            <IconButton
              icon={Plus}
              label="Add"
              isDisabled={isEmpty}
              onPress={() => submitItems(text)}
            />
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  categories: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
