import type { ProviderProfile } from '../../../api';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormSkeleton } from '../../../components/form/FormSkeleton';
import { ListGroup } from '../../../components/ListGroup';
import { QueryFallback } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useShowToast } from '../../../components/Toast';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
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
      <QueryFallback query={providerQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

function BusinessEditor({ provider }: { provider: ProviderProfile }) {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const updateProvider = useUpdateOwnProvider();
  const form = useForm({
    schema: businessFormSchema,
    initialValues: getBusinessValues(provider),
    onSubmit: async (changes) => {
      await updateProvider.mutateAsync(changes);
      showToast('Business profile saved.');
      closeScreen();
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
