import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLegalDocument } from '../../hooks/useLegalDocument';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';

const titles = { terms: 'Terms', privacy: 'Privacy Policy' };

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { document } = route.params;
  const documentQuery = useLegalDocument(document);

  return (
    <Screen title={titles[document]} scrollable>
      <QueryView query={documentQuery} skeleton={<DocumentSkeleton />}>
        {({ updatedOn, sections }) => (
          <>
            <Text variant="label" color="textMuted">
              Last updated {formatDate(updatedOn, 'MMMM d, yyyy')}
            </Text>
            {sections.map(({ heading, paragraphs }) => (
              <View key={heading} style={styles.section}>
                <Text role="heading" variant="subheading">
                  {heading}
                </Text>
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph} color="textSecondary" selectable>
                    {paragraph}
                  </Text>
                ))}
              </View>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function DocumentSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          <Skeleton width="50%" height={24} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
});
