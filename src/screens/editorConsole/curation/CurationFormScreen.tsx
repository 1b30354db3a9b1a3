import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { FormScreen } from '../../../components/form/FormScreen';
import { HeaderAction } from '../../../components/HeaderAction';
import type { Form } from '../../../hooks/useForm';
import { type CurationValues, getPublishedCards } from './curationForm';
import type { CurationPreview } from './CurationPreviewScreen';

interface CurationFormScreenProps<Values extends CurationValues> extends PropsWithChildren {
  form: Form<Values>;
  title: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Makes the preview a campaign's. */
  banner?: CurationPreview['banner'];
}

/** A form with a Preview button. Its subtitle points out errors that are scrolled out of view. */
export function CurationFormScreen<Values extends CurationValues>({
  banner,
  ...screenProps
}: CurationFormScreenProps<Values>) {
  const navigation = useNavigation();
  const { values, submitCount, isValid } = screenProps.form;

  function openPreview() {
    navigation.navigate('CurationPreview', {
      title: values.title.trim() || 'Untitled',
      description: values.description.trim(),
      activities: getPublishedCards(values.entries),
      banner,
    });
  }

  return (
    <FormScreen
      {...screenProps}
      subtitle={submitCount > 0 && !isValid ? 'Some fields need fixing' : undefined}
      actions={<HeaderAction label="Preview" icon="eye-outline" onPress={openPreview} />}
    />
  );
}
