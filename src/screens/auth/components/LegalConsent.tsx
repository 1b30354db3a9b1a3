import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { LegalDocumentName } from '../../../api';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

export function LegalConsent() {
  return (
    <View style={styles.sentence}>
      <Text variant="caption" color="textMuted" align="center">
        By continuing you accept our
      </Text>
      <View style={styles.links}>
        <LegalLink document="terms" label="Terms" />
        <Text variant="caption" color="textMuted">
          and
        </Text>
        <LegalLink document="privacy" label="Privacy Policy" />
      </View>
    </View>
  );
}

function LegalLink({ document, label }: { document: LegalDocumentName; label: string }) {
  const navigation = useNavigation();

  return (
    <Touchable
      role="link"
      aria-label={label}
      hitSlop={{ left: spacing.sm, right: spacing.sm }}
      onPress={() => navigation.navigate('Legal', { document })}
      style={styles.link}
    >
      <Text variant="caption" color="textSecondary" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  // The links' 44-point touch areas must not make their line taller than its text.
  links: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginVertical: -spacing.md,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
});
