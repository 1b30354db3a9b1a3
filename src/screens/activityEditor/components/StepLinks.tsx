import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { useEditableSessions } from '../../../hooks/useSessionEditing';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { getPagedItems } from '../../../utils/paging';
import { describeMissingFields } from '../form/serverErrors';
import { EDITOR_STEPS, isStepBefore, locateErrors, getStepDetails } from '../form/steps';
import type { EditorProps } from '../useActivityEditor';

/** On a narrower screen the check marks would truncate the labels. */
const MIN_WIDTH_FOR_CHECK_ICONS = 360;

export function StepLinks({ editor }: EditorProps) {
  const styles = useStyles();
  const showsCheckIcons = !useIsNarrowForText(MIN_WIDTH_FOR_CHECK_ICONS);
  const { activity, isDraft, view } = editor;
  const missingFields = describeMissingFields(activity?.missingFields ?? []);
  const incompleteSteps = locateErrors(missingFields).map(({ step }) => step);
  const sessions = getPagedItems(useEditableSessions(activity?.id).data);
  if (sessions.length === 0 && !activity?.openingHours.length) {
    incompleteSteps.push('sessions');
  }

  return (
    <View role="tablist" aria-label="Steps" style={styles.row}>
      {EDITOR_STEPS.map((step) => {
        const isCurrent = step === view.step;
        const isPassed = isDraft && isStepBefore(step, view.step);
        const isComplete = isPassed && activity !== undefined && !incompleteSteps.includes(step);
        const label =
          step === 'publish' && !isDraft ? 'Preview' : getStepDetails(step, editor.isPlace).label;
        return (
          <Touchable
            key={step}
            role="tab"
            aria-label={isComplete ? `${label}, done` : label}
            aria-selected={isCurrent}
            disabled={editor.isBusy}
            onPress={() => editor.goToStep(step)}
            style={styles.step}
          >
            <View style={[styles.bar, (isPassed || isCurrent) && styles.reachedBar]} />
            <View style={styles.caption}>
              {isComplete && showsCheckIcons && (
                <Icon name="check" size={12} color="textSecondary" />
              )}
              <Text
                variant="caption"
                weight={isCurrent ? 'semibold' : 'regular'}
                color={isCurrent ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs, marginBottom: -spacing.sm },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 6,
    // A save takes a moment, so the links ignore presses without dimming.
    opacity: 1,
  },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  reachedBar: { backgroundColor: colors.primary },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
}));
