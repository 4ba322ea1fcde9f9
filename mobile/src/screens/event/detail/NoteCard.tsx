import type { ReactElement } from 'react';
import { Card, Text } from '../../../components';

export interface NoteCardProps {
  label: string;
  text: string;
}

export function NoteCard({ label, text }: NoteCardProps): ReactElement {
  return (
    <Card gap="xs">
      <Text variant="meta">{label}</Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
