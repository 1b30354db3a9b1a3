import { FormTextField } from '../../../components/form/FormTextField';
import type { TextFieldProps } from '../../../components/TextField';
import type { FieldName } from '../form/values';
import type { EditorProps } from '../useActivityEditor';

interface EditorTextFieldProps extends EditorProps, TextFieldProps {
  name: FieldName;
}

/** Takes the focus, and so scrolls into view, when the editor leads to it. */
export function EditorTextField({ editor, name, ...fieldProps }: EditorTextFieldProps) {
  return (
    <FormTextField
      form={editor.form}
      name={name}
      autoFocus={editor.view.focusedField === name}
      {...fieldProps}
    />
  );
}
