import { ApiError } from '../../services/httpClient';
import { accountErrorMessages } from './accounts';
import { activityEditorErrorMessages } from './activityEditor';
import { businessErrorMessages } from './business';
import { bookingErrorMessages } from './bookings';
import { commonErrorMessages } from './common';
import { discoveryErrorMessages } from './discovery';
import { editorConsoleErrorMessages } from './editorConsole';
import { messagingErrorMessages } from './messaging';
import { photoErrorMessages } from './photos';
import { reviewErrorMessages } from './reviews';
import { planErrorMessages } from './plans';

const errorMessages: Record<string, string> = {
  ...commonErrorMessages,
  ...accountErrorMessages,
  ...activityEditorErrorMessages,
  ...businessErrorMessages,
  ...bookingErrorMessages,
  ...discoveryErrorMessages,
  ...editorConsoleErrorMessages,
  ...messagingErrorMessages,
  ...photoErrorMessages,
  ...reviewErrorMessages,
  ...planErrorMessages,
};

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

/** The user-facing text for any thrown value. The server's technical `message` is never shown. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && errorMessages[error.code]) || DEFAULT_MESSAGE;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
