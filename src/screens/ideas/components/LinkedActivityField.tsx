import { useState } from 'react';

import type { ActivityCard } from '../../../api';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import { ActivityChooser } from '../../../components/activityChooser/ActivityChooser';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../theme';

interface LinkedActivityFieldProps {
  activity: ActivityCard | null;
  onChange: (activity: ActivityCard | null) => void;
}

export function LinkedActivityField({ activity, onChange }: LinkedActivityFieldProps) {
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Field>
      <SectionHeader title="Activity (optional)" />
      {activity ? (
        <Card padding={spacing.md}>
          <ActivityRow
            title={activity.title}
            photoUrl={activity.photoUrl}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                label="Remove the linked activity"
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <Button
          variant="secondary"
          icon="link-variant"
          label="Link an activity"
          onPress={() => setIsChoosing(true)}
        />
      )}
      <ActivityChooser
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        onChoose={onChange}
      />
    </Field>
  );
}
