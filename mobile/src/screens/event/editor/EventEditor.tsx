import {
  addTicketOps,
  buildEventFormOps,
  findPlanEvent,
  type EventFormContext,
  type EventFormValues,
} from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Screen,
  useDiscardPrompt,
  useFormSubmit,
  InvalidFieldHint,
} from '../../../components';
import { useFormatters } from '../../../format';
import { useCanEdit } from '../../../hooks/trip-list-hooks';
import { useCommitForm } from '../../../hooks/edit-hooks';
import { EventFields } from './EventFields';
import { SourceFileCard } from './SourceFileCard';
import { useEventForm } from './useEventForm';

export interface EventEditorProps {
  context: EventFormContext;
  initialValues: EventFormValues;
  isNew: boolean;
  /** The name of a place that the guide suggested and the gazetteer lacks. */
  unlocatedPlaceName?: string;
  sourceFileId?: string;
}

export function EventEditor({
  context,
  initialValues,
  isNew,
  unlocatedPlaceName,
  sourceFileId = '',
}: EventEditorProps): ReactElement {
  const navigation = useNavigation();
  const { formatDayTitle } = useFormatters();
  const form = useEventForm(context, initialValues);
  const { isDirty, errors } = form.formState;
  const canEdit = useCanEdit(form.plan.id);
  const commitChangeSet = useCommitForm(form.plan.id);
  const allowLeaving = useDiscardPrompt(isDirty);
  const isDeleted = !isNew && !findPlanEvent(form.plan, context.eventId);
  const sourceFile = context.state.attachment.get(sourceFileId);
  const [shouldKeepTicket, setShouldKeepTicket] = useState(true);

  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (values) => {
    await commitChangeSet({
      description: { code: isNew || isDeleted ? 'added' : 'edited', name: values.title.trim() },
      buildOps: (state) => {
        const ops = buildEventFormOps({ ...context, state }, initialValues, values);
        return sourceFile && shouldKeepTicket
          ? addTicketOps(state, ops, sourceFileId, context.eventId)
          : ops;
      },
    });
    allowLeaving();
    navigation.goBack();
  });

  const footer = (
    <>
      {isDeleted && <Banner message="This event has just been deleted. Saving puts it back." />}
      {errorBanner}
      <InvalidFieldHint errors={errors} />
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen
      title={isNew ? 'New event' : 'Edit event'}
      subtitle={formatDayTitle(form.timing.day)}
      footer={canEdit && footer}
    >
      {!canEdit && (
        <Banner
          tone="neutral"
          message="To change events, ask the trip's owner to make you an editor."
        />
      )}
      {sourceFile && !sourceFile.isDeleted && (
        <SourceFileCard
          file={sourceFile}
          shouldKeepTicket={shouldKeepTicket}
          onChange={setShouldKeepTicket}
        />
      )}
      {(canEdit || isDirty) && (
        <EventFields form={form} isNew={isNew} unlocatedPlaceName={unlocatedPlaceName} />
      )}
    </Screen>
  );
}
