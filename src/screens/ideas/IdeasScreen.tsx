import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useSearchLocation } from '../../contexts/SearchLocationContext';
import { useIdeas } from '../../hooks/useIdeas';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { IdeaGrid } from './components/IdeaGrid';

export function IdeasScreen() {
  const { location } = useSearchLocation();
  const requireSignIn = useRequireSignIn();
  const ideasQuery = useIdeas();

  return (
    <Screen
      title="Ideas from parents"
      subtitle={location.label}
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          label="New idea"
          onPress={() => requireSignIn({ name: 'IdeaComposer' })}
        />
      }
    >
      <IdeaGrid query={ideasQuery} emptyTitle="No ideas around here yet" />
    </Screen>
  );
}
