import { z } from 'zod';

import { FormError } from '../../components/form/FormError';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Sheet } from '../../components/Sheet';
import { useShowToast } from '../../components/Toast';
import { useForm } from '../../hooks/useForm';
import { useSendSessionMessage } from '../../hooks/useRoster';
import { createTextSchema } from '../../utils/textSchema';

interface MessageSheetProps {
  visible: boolean;
  sessionId: string;
  onClose: () => void;
}

const MAX_MESSAGE_LENGTH = 2000;
const messageSchema = z.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a message.'),
});

export function MessageSheet({ visible, sessionId, onClose }: MessageSheetProps) {
  const showToast = useShowToast();
  const sendMessage = useSendSessionMessage(sessionId);
  const form = useForm({
    schema: messageSchema,
    initialValues: { text: '' },
    onSubmit: submitText,
  });

  async function submitText({ text }: z.output<typeof messageSchema>): Promise<void> {
    await sendMessage(text);
    form.resetForm();
    showToast('Message sent');
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Message all families"
      onClose={onClose}
      footer={
        <>
          <FormError error={form.submitError} />
          <SubmitButton label="Send" loading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="text"
        label="Your message"
        placeholder="What to bring, where to park…"
        hint="Each family gets it privately. Replies will be in Messages."
        multiline
        characterLimit={MAX_MESSAGE_LENGTH}
      />
    </Sheet>
  );
}
