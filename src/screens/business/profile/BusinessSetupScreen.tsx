import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { LargeTitle } from '../../../components/LargeTitle';
import { useAppMode } from '../../../contexts/AppModeContext';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useForm } from '../../../hooks/useForm';
import { useCreateProvider } from '../../../hooks/useOwnProvider';
import { useUpdateProfile } from '../../../hooks/useProfile';
import { BusinessFields } from './BusinessFields';
import { getBusinessValues, setupFormSchema } from './businessForm';

export function BusinessSetupScreen() {
  const closeScreen = useCloseScreen();
  const { setMode } = useAppMode();
  const updateProfile = useUpdateProfile();
  const createProvider = useCreateProvider();
  const form = useForm({
    schema: setupFormSchema,
    initialValues: {
      displayName: useCurrentUser().data?.displayName ?? '',
      ...getBusinessValues(),
    },
    onSubmit: async ({ displayName, ...business }) => {
      await updateProfile.mutateAsync({ displayName });
      await createProvider.mutateAsync(business);
      setMode('provider');
      closeScreen();
    },
  });

  return (
    <FormScreen form={form} title="Your business" submitLabel="Create my business">
      <LargeTitle overline="You can change this later" title="Introduce yourself" />
      <FormTextField
        form={form}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <BusinessFields form={form} />
    </FormScreen>
  );
}
