import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../../components';
import type { CardField } from './describe-card';

interface FieldTextProps extends TextProps {
  fields: CardField[];
}

const CLEARED_TEXT = 'none';

/** Shows `fields` on one line, each after the struck-through value that it replaces. */
export function FieldText({ fields, ...textProps }: FieldTextProps): ReactElement {
  const hasChange = fields.some(({ previousText }) => previousText !== '');
  const spokenTexts = fields.map(({ text, previousText }) =>
    previousText ? `${text || CLEARED_TEXT}, was ${previousText}` : text,
  );
  return (
    <Text aria-label={hasChange ? spokenTexts.join('. ') : undefined} {...textProps}>
      {fields.map(({ label, text, previousText }, index) => (
        <Fragment key={label}>
          {index > 0 && ' · '}
          {previousText !== '' && (
            <Text variant={textProps.variant} color="textSecondary" style={styles.previous}>
              {previousText}
            </Text>
          )}
          {previousText ? ` → ${text || CLEARED_TEXT}` : text}
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  previous: { textDecorationLine: 'line-through' },
});
