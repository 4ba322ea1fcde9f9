import type { ReactElement } from 'react';
import { Stack } from '../Stack';
import { Text } from '../Text';
import type { NoticeSection } from './useNoticeContent';

/** The values of a notice, under their headings. */
export function NoticeSections({ sections }: { sections: NoticeSection[] }): ReactElement[] {
  return sections.map(({ heading, lines }) => (
    <Stack key={heading} gap="xs">
      <Text variant="meta">{heading}</Text>
      <Text selectable variant="captionStrong">
        {lines.join('\n')}
      </Text>
    </Stack>
  ));
}
