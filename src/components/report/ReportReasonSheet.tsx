import { z } from 'zod';

import type { ReportTargetType } from '../../api';
import { useForm } from '../../hooks/useForm';
import { useCreateReport } from '../../hooks/usePosts';
import { createTextSchema } from '../../utils/textSchema';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../Field';
import { FormError } from '../form/FormError';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useShowToast } from '../Toast';

export interface ReportTarget {
  type: ReportTargetType;
  id: string;
}

interface ReportReasonSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

const OTHER_REASON = 'Something else';
const ACTIVITY_REASONS = [
  'Wrong details',
  'Closed for good',
  'Unsafe for children',
  'Spam or scam',
];
const CONTENT_REASONS = [
  'Spam or scam',
  'Rude or hateful',
  'Unsafe for children',
  'Private information',
  'Misleading',
];
// With the longest reason, this stays within the server's 500 characters.
const MAX_DETAILS_LENGTH = 400;

const reportSchema = z
  .object({
    reason: z.string().min(1, 'Choose a reason.'),
    details: createTextSchema(MAX_DETAILS_LENGTH),
  })
  .refine(({ reason, details }) => reason !== OTHER_REASON || details !== '', {
    path: ['details'],
    error: 'Tell us what’s wrong.',
  });

export function getReportTitle({ type }: ReportTarget): string {
  const nouns: Partial<Record<ReportTargetType, string>> = {
    user: 'person',
    planComment: 'comment',
  };
  return `Report this ${nouns[type] ?? type}`;
}

/** Asks for a reason and files the report. Mount it, for a signed-in user, to open it. */
export function ReportReasonSheet({ target, onClose }: ReportReasonSheetProps) {
  const showToast = useShowToast();
  const reportMutation = useCreateReport();
  const reasons = target.type === 'activity' ? ACTIVITY_REASONS : CONTENT_REASONS;
  const form = useForm({
    schema: reportSchema,
    initialValues: { reason: '', details: '' },
    onSubmit: async (values) => {
      const reason = values.details ? `${values.reason}: ${values.details}` : values.reason;
      await reportMutation.mutateAsync({
        body: { targetType: target.type, targetId: target.id, reason },
      });
      showToast('Thank you. Our editors will take a look.');
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={getReportTitle(target)}
      onClose={onClose}
      footer={
        <>
          <FormError error={form.submitError} />
          <SubmitButton label="Send report" loading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <Text variant="label" color="textSecondary">
        Only Puddlehop’s editors see your report.
      </Text>
      <Field label="What’s wrong?" error={form.getFieldError('reason')}>
        <ChipGroup>
          {[...reasons, OTHER_REASON].map((reason) => (
            <Chip
              key={reason}
              label={reason}
              selected={form.values.reason === reason}
              onPress={() => form.setFieldValue('reason', reason)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        form={form}
        name="details"
        label={form.values.reason === OTHER_REASON ? 'Details' : 'Details (optional)'}
        multiline
        characterLimit={MAX_DETAILS_LENGTH}
      />
    </Sheet>
  );
}
