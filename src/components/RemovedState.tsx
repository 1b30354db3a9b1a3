import { useNavigation } from '@react-navigation/native';

import { stateImages } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface RemovedStateProps {
  title: string;
  message?: string;
}

/** For a link whose target no longer exists; pass it as a `notFoundState`. */
export function RemovedState({
  title,
  message = 'There is plenty more to do nearby.',
}: RemovedStateProps) {
  const navigation = useNavigation();

  return (
    <EmptyState image={stateImages.noResults} title={title} message={message}>
      <Button label="Keep exploring" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
