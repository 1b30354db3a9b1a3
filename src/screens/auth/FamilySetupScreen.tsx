import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useForm } from '../../hooks/useForm';
import { useUpdateProfile } from '../../hooks/useProfile';
import { stateImages } from '../../theme';
import { nameFormSchema } from '../../utils/accountSchemas';
import { categoryDetails } from '../../utils/activityLabels';
import { formatBirthDate } from '../profile/birthDates';
import { DueDateField } from '../profile/components/DueDateField';
import { NameField } from '../profile/components/NameField';
import { type SetupProgress, SetupStep } from './components/SetupStep';

interface StepProps {
  progress: SetupProgress;
  onNext: () => void;
}

/** Each step saves its own answers, so skipping the rest loses nothing. */
export function FamilySetupScreen() {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const progress = { stepIndex, stepCount: 3, onBack: () => setStepIndex(stepIndex - 1) };

  switch (stepIndex) {
    case 0:
      return <NameStep progress={progress} onNext={() => setStepIndex(1)} />;
    case 1:
      return <ChildrenStep progress={progress} onNext={() => setStepIndex(2)} />;
    default:
      return <DueDateStep progress={progress} onNext={() => navigation.goBack()} />;
  }
}

function NameStep({ progress, onNext }: StepProps) {
  const updateProfile = useUpdateProfile();
  const form = useForm({
    schema: nameFormSchema,
    initialValues: { displayName: useCurrentUser().data?.displayName ?? '' },
    onSubmit: (changes) => updateProfile.mutateAsync(changes).then(onNext),
  });

  return (
    <SetupStep
      progress={progress}
      image={stateImages.signIn}
      title="What should we call you?"
      message="Three quick questions, and you can change any answer in your profile."
      footer={
        <SubmitButton label="Continue" loading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <NameField form={form} onSubmitEditing={form.submitForm} />
      <FormError error={form.submitError} />
    </SetupStep>
  );
}

function ChildrenStep({ progress, onNext }: StepProps) {
  const navigation = useNavigation();
  const children = useCurrentUser().data?.children ?? [];

  return (
    <SetupStep
      progress={progress}
      image={categoryDetails.playgroups.image}
      title="Who’s coming along?"
      message="Add any children you care for. Other families never see their details."
      footer={<Button label="Continue" onPress={onNext} />}
    >
      {children.length > 0 && (
        <ListGroup>
          {children.map((child) => (
            <ListRow
              key={child.id}
              leading={<Avatar name={child.nickname} />}
              title={child.nickname}
              subtitle={formatBirthDate(child)}
              onPress={() => navigation.navigate('ChildEditor', { child })}
            />
          ))}
        </ListGroup>
      )}
      <Button
        label="Add a child"
        icon="plus"
        variant="tinted"
        onPress={() => navigation.navigate('ChildEditor')}
      />
    </SetupStep>
  );
}

function DueDateStep({ progress, onNext }: StepProps) {
  return (
    <SetupStep
      progress={progress}
      image={categoryDetails.pregnancy.image}
      title="Expecting a baby?"
      message="If so, add your due date."
      footer={<Button label="Finish" onPress={onNext} />}
    >
      <DueDateField />
    </SetupStep>
  );
}
