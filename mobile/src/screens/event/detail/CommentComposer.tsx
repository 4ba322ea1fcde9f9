import { buildCreateOp, createId } from '@daybyday/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { FormTextField, IconButton, Row, Stack, useFormSubmit } from '../../../components';
import { useCommitChangeSet } from '../../../hooks/edit-hooks';
import type { EventProps } from './event-props';

export interface CommentComposerProps extends EventProps {
  form: UseFormReturn<{ text: string }, unknown>;
}

export function CommentComposer({ event, form }: CommentComposerProps): ReactElement {
  const commitChangeSet = useCommitChangeSet(event.tripId);
  const { submitForm, errorBanner } = useFormSubmit(form, async ({ text }) => {
    await commitChangeSet({
      description: { code: 'comment_added', name: event.title },
      isSilent: true,
      buildOps: (state) => [
        buildCreateOp(state, 'comment', createId(), { eventId: event.id, text }),
      ],
    });
    form.reset();
    AccessibilityInfo.announceForAccessibility('Comment added');
  });
  return (
    <>
      <Row align="flex-start">
        <Stack isFlexible>
          <FormTextField
            control={form.control}
            name="text"
            label="Comment"
            isLabelHidden
            placeholder="Write a comment"
            multiline
          />
        </Stack>
        <IconButton
          icon={ArrowUp}
          label="Send comment"
          variant="primary"
          isDisabled={!form.formState.isDirty}
          onPress={submitForm}
        />
      </Row>
      {errorBanner}
    </>
  );
}
