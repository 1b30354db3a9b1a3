import { getErrorMessage } from '../../utils/errorMessages';
import { Notice } from '../Notice';

interface FormErrorProps {
  /** A form's `submitError` or a mutation's `error`. */
  error: unknown;
}

export function FormError({ error }: FormErrorProps) {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
