import type { EditorListDetail } from '../../../api';
import { useShowToast } from '../../../components/Toast';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useForm } from '../../../hooks/useForm';
import { useEditorList, useSaveList } from '../../../hooks/useEditorCuration';
import type { RootScreenProps } from '../../../navigation/types';
import { ActivitiesField } from './ActivitiesField';
import { TextFields, WindowFields } from './CurationFields';
import { buildListValues, listSchema } from './curationForm';
import { CurationFormScreen } from './CurationFormScreen';
import { CurationLoader } from './CurationLoader';
import { RegionFields } from './RegionFields';

export function ListEditorScreen({ route }: RootScreenProps<'ListEditor'>) {
  return route.params ? <SavedListForm listId={route.params.listId} /> : <ListForm />;
}

function SavedListForm({ listId }: { listId: string }) {
  const listQuery = useEditorList(listId);

  return (
    <CurationLoader title="Edit list" query={listQuery}>
      {(list) => <ListForm list={list} />}
    </CurationLoader>
  );
}

function ListForm({ list }: { list?: EditorListDetail }) {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const saveMutation = useSaveList(list?.id);
  const form = useForm({
    schema: listSchema,
    initialValues: buildListValues(list),
    onSubmit: async (body) => {
      await saveMutation.mutateAsync(body);
      showToast('List saved');
      closeScreen();
    },
  });

  return (
    <CurationFormScreen form={form} title={list ? 'Edit list' : 'New list'} submitLabel="Save list">
      <TextFields form={form} titlePlaceholder="Such as Best for rainy days" />
      <RegionFields form={form} />
      <ActivitiesField
        form={form}
        isOrdered
        region={form.values.region}
        radiusKm={form.values.radiusKm}
      />
      <WindowFields form={form} isOptional />
    </CurationFormScreen>
  );
}
