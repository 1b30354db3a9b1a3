import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { createStyles, radii, sizes, spacing } from '../../../theme';

export interface SetupProgress {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

interface SetupStepProps extends PropsWithChildren {
  progress: SetupProgress;
  image: number;
  title: string;
  message: string;
  footer: ReactNode;
}

export function SetupStep({ progress, footer, children, ...introProps }: SetupStepProps) {
  return (
    <Screen scrollable header={<SetupHeader {...progress} />} footer={footer}>
      <EmptyState compact {...introProps} />
      {children}
    </Screen>
  );
}

function SetupHeader({ stepIndex, stepCount, onBack }: SetupProgress) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.leading}>{stepIndex > 0 && <BackButton onPress={onBack} />}</View>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, segmentIndex) => (
          <View
            key={segmentIndex}
            style={[styles.segment, segmentIndex <= stepIndex && styles.reachedSegment]}
          />
        ))}
      </View>
      <Button label="Skip" variant="link" onPress={() => navigation.goBack()} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxxl },
  leading: { width: sizes.touchTarget },
  progress: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.chipBorder },
  reachedSegment: { backgroundColor: colors.primary },
}));
