import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IdeaDetail } from '../../api';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { PagedQuery } from '../../components/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { spacing } from '../../theme';
import { getPagedItems } from '../../utils/paging';
import { IdeaCard } from './components/IdeaCard';
import { IdeaCardsSkeleton } from './components/IdeaGrid';

const MAX_CARD_COUNT = 8;
const CARD_WIDTH = 164;

export function IdeasRail({ query }: { query: PagedQuery<IdeaDetail> }) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOnline = useIsOnline();
  const ideas = getPagedItems(query.data).slice(0, MAX_CARD_COUNT);
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all ideas',
    onPress: () => navigation.navigate('Ideas'),
  };

  if (!isOnline && !query.data) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        large
        title="Ideas from parents"
        action={ideas.length > 0 ? seeAllAction : undefined}
      />
      {query.isPending && <IdeaCardsSkeleton />}
      {query.isLoadingError && (
        <Notice
          tone="neutral"
          message="Ideas didn’t load."
          action={{ label: 'Reload', onPress: query.refetch }}
        />
      )}
      {ideas.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.rail}
          contentContainerStyle={styles.railContent}
        >
          {ideas.map((idea) => (
            <IdeaCard key={idea.id} idea={idea} style={styles.card} />
          ))}
        </ScrollView>
      )}
      {query.data && ideas.length === 0 && (
        <ListGroup>
          <ListRow
            leading={<IconCircle tone="info" icon="lightbulb-on-outline" />}
            title="Share an idea"
            subtitle="Be the first around here"
            onPress={() => requireSignIn({ name: 'IdeaComposer' })}
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.sm },
  // The vertical padding keeps the cards' shadows inside the scroll view.
  rail: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.lg },
  railContent: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  card: { width: CARD_WIDTH },
});
