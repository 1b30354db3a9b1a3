import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useEditorOverview, useIsEditor } from '../../hooks/useEditorConsole';
import { formatCount } from '../../utils/text';

/** The entry to the console on an editor's Profile. Other users see nothing. */
export function EditorConsoleGroup() {
  return useIsEditor() ? <ConsoleLink /> : null;
}

function ConsoleLink() {
  const navigation = useNavigation();
  const openCaseCount = useEditorOverview().data?.openCaseCount;

  return (
    <ListGroup title="For editors">
      <ListRow
        icon="shield-check-outline"
        title="Editor Console"
        subtitle={
          openCaseCount
            ? `${formatCount(openCaseCount, 'reported item')} waiting`
            : 'Moderation, lists and campaigns'
        }
        onPress={() => navigation.navigate('EditorConsole')}
      />
    </ListGroup>
  );
}
