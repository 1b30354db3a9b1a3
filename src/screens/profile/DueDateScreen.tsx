import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { DueDateField } from './components/DueDateField';

export function DueDateScreen({ navigation }: RootScreenProps<'DueDate'>) {
  return (
    <Screen
      title="My family"
      scrollable
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <DueDateField />
    </Screen>
  );
}
