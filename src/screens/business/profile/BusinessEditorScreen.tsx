import { useNavigation } from '@react-navigation/native';

import type { ProviderProfile } from '../../../api';
import { FormScreen } from '../../../components/form/FormScreen';
import { ListGroup } from '../../../components/ListGroup';
import { QueryFallback } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useShowToast } from '../../../components/Toast';
import { useForm } from '../../../hooks/useForm';
import { useOwnProvider, useUpdateOwnProvider } from '../../../hooks/useOwnProvider';
import { BusinessFields } from './BusinessFields';
import { businessFormSchema, getBusinessValues } from './businessForm';
import { PublicPageRow } from './PublicPageRow';

const TITLE = 'Business profile';

export function BusinessEditorScreen() {
  const providerQuery = useOwnProvider();

  return providerQuery.data ? (
    <BusinessEditor provider={providerQuery.data} />
  ) : (
    <Screen title={TITLE} backButton="close" scrollable>
      <QueryFallback query={providerQuery} skeleton={<ListSkeleton />} />
    </Screen>
  );
}

function BusinessEditor({ provider }: { provider: ProviderProfile }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const updateProvider = useUpdateOwnProvider();
  const form = useForm({
    schema: businessFormSchema,
    initialValues: getBusinessValues(provider),
    onSubmit: async (changes) => {
      await updateProvider.mutateAsync(changes);
      showToast('Business profile saved.');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={TITLE}>
      <BusinessFields form={form} />
      <ListGroup>
        <PublicPageRow providerId={provider.id} />
      </ListGroup>
    </FormScreen>
  );
}
