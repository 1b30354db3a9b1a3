import { stateImages } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps) {
  return (
    <EmptyState
      image={stateImages.error}
      title="That didn’t load"
      message={getErrorMessage(error)}
      compact={compact}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
