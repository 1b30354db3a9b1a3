import { StyleSheet, View } from 'react-native';

import type { Amenity, AmenityAnswer } from '../../../api';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { spacing } from '../../../theme';
import { allAmenities, amenityDetails } from '../../../utils/activityLabels';

interface AmenityQuestionsProps {
  answers: AmenityAnswer[];
  onChange: (answers: AmenityAnswer[]) => void;
}

const CHOICES = [
  { label: 'Yes', isFound: true },
  { label: 'No', isFound: false },
];

/** Pressing the selected answer clears it. */
export function AmenityQuestions({ answers, onChange }: AmenityQuestionsProps) {
  const isStacked = useIsNarrowForText();

  function isSelected(amenity: Amenity, isFound: boolean): boolean {
    return answers.some((answer) => answer.amenity === amenity && answer.isFound === isFound);
  }

  function toggleAnswer(amenity: Amenity, isFound: boolean) {
    const otherAnswers = answers.filter((answer) => answer.amenity !== amenity);
    onChange(isSelected(amenity, isFound) ? otherAnswers : [...otherAnswers, { amenity, isFound }]);
  }

  return (
    <View style={styles.questions}>
      <SectionHeader title="Did you find these?" />
      {allAmenities.map((amenity) => (
        <View key={amenity} style={styles.row}>
          <Icon name={amenityDetails[amenity].icon} size={22} color="textSecondary" />
          <Text style={[styles.label, isStacked && styles.stackedLabel]}>
            {amenityDetails[amenity].label}
          </Text>
          {CHOICES.map(({ label, isFound }) => (
            <Chip
              key={label}
              label={label}
              accessibilityLabel={`${amenityDetails[amenity].label}: ${label}`}
              selected={isSelected(amenity, isFound)}
              onPress={() => toggleAnswer(amenity, isFound)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  questions: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1, paddingLeft: spacing.xs },
  stackedLabel: { minWidth: '80%' },
});
