import { StyleSheet, View } from 'react-native';

import type { ProviderProfile } from '../../../api';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useAuth } from '../../../contexts/AuthContext';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { useOpenConversation } from '../../../hooks/useOpenConversation';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { spacing } from '../../../theme';
import { ExpandableText } from '../../activity/components/ExpandableText';
import { buildPhoneUrl } from '../phoneUrl';

interface ProviderSummaryProps {
  provider: ProviderProfile;
}

export function ProviderSummary({ provider }: ProviderSummaryProps) {
  const { name, verified, description } = provider;
  const isStacked = useIsNarrowForText();

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {!isStacked && <Avatar name={name} size={64} />}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          {verified && <StatusPill tone="info" icon="check-decagram" label="Verified provider" />}
        </View>
      </View>
      <ExpandableText text={description} />
      <ContactButtons provider={provider} />
    </Card>
  );
}

function ContactButtons({ provider: { ownerId, phone, website } }: ProviderSummaryProps) {
  const openUrl = useOpenUrl();
  const openConversation = useOpenConversation();
  const { userId } = useAuth();
  const canMessage = ownerId !== null && ownerId !== userId;
  const secondaryProps = { compact: true, variant: 'tinted', style: styles.action } as const;

  if (!canMessage && !phone && !website) {
    return null;
  }
  return (
    <View style={styles.actions}>
      {canMessage && (
        <Button
          compact
          icon="message-outline"
          label="Message"
          onPress={() => openConversation(ownerId)}
          style={styles.mainAction}
        />
      )}
      {phone ? (
        <Button
          icon="phone-outline"
          label="Call"
          accessibilityLabel={`Call ${phone}`}
          onPress={() => openUrl(buildPhoneUrl(phone), `This device can’t call ${phone}.`)}
          {...secondaryProps}
        />
      ) : null}
      {website ? (
        <Button icon="web" label="Website" onPress={() => openUrl(website)} {...secondaryProps} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginTop: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { width: '100%' },
  action: { minWidth: '45%', flexGrow: 1 },
});
