import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useEditableSessions } from '../../../hooks/useSessionEditing';
import { getPagedItems } from '../../../utils/paging';
import { ActivityPreview } from '../components/ActivityPreview';
import { buildPreviewCard } from '../form/previewCard';
import { describeMissingFields } from '../form/serverErrors';
import { locateErrors, stepDetails } from '../form/steps';
import { hasPendingSchedule } from '../form/values';
import type { EditorProps } from '../useActivityEditor';

export function PublishStep({ editor }: EditorProps) {
  const { activity, form, isDraft } = editor;
  const isOnline = useIsOnline();
  const sessionsQuery = useEditableSessions(activity?.id);
  const card =
    form.isValid && buildPreviewCard(form.values, activity, getPagedItems(sessionsQuery.data));
  const needsDates = sessionsQuery.isSuccess && card && card.availability.kind === 'noDates';

  if (!card) {
    // Offline, the server's list would be out of date.
    return isOnline && activity?.missingFields.length ? (
      <MissingFields editor={editor} />
    ) : (
      <Notice
        tone="warning"
        message="The preview needs a title, ages, a photo and a place on the map."
      />
    );
  }
  return (
    <>
      {hasPendingSchedule(form.values) ? (
        <Notice message={`Your new sessions are added when you ${isDraft ? 'publish' : 'save'}.`} />
      ) : (
        needsDates && (
          <Notice
            tone="warning"
            message="Families can’t book until it has a session."
            action={{ label: 'Add one', onPress: () => editor.goToStep('sessions') }}
          />
        )
      )}
      <ActivityPreview card={card} values={form.values} sessionsQuery={sessionsQuery} />
    </>
  );
}

function MissingFields({ editor }: EditorProps) {
  const messages = describeMissingFields(editor.activity?.missingFields ?? []);

  return (
    <ListGroup title="Before you publish">
      {locateErrors(messages).map((location) => (
        <ListRow
          key={location.field}
          title={messages[location.field] ?? ''}
          subtitle={stepDetails[location.step].label}
          leading={<IconCircle icon="plus" tone="warning" size={32} />}
          onPress={() => editor.showField(location)}
        />
      ))}
    </ListGroup>
  );
}
