import { useState } from 'react';

import { ActivityRow } from '../../../components/activity/ActivityRow';
import { ActivityChooser } from '../../../components/activityChooser/ActivityChooser';
import { IconButton } from '../../../components/IconButton';
import { MessageInput } from '../../../components/MessageInput';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { useAppMode } from '../../../contexts/AppModeContext';
import { EMPTY_DRAFT, useDrafts } from '../../../contexts/messaging/DraftsContext';
import { useOutbox } from '../../../contexts/messaging/OutboxContext';
import { useOfferNotifications } from '../../../contexts/NotificationOfferContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOwnProvider } from '../../../hooks/useOwnProvider';

interface ComposerProps {
  conversationId: string;
}

const MAX_MESSAGE_LENGTH = 2000;

export function Composer({ conversationId }: ComposerProps) {
  const { getDraft, updateDraft } = useDrafts();
  const { sendMessage } = useOutbox();
  const offerNotifications = useOfferNotifications();
  const isOnline = useIsOnline();
  const isProvider = useAppMode().mode === 'provider';
  const provider = useOwnProvider({ enabled: isProvider }).data;
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const { text, activity } = getDraft(conversationId);

  function sendDraft() {
    sendMessage(conversationId, { text: text.trim(), activity });
    updateDraft(conversationId, EMPTY_DRAFT);
    void offerNotifications('message');
  }

  return (
    <>
      <OfflineNotice message="Connect to send. We’ll keep what you type." />
      {activity && (
        <ActivityRow
          title={activity.title}
          photoUrl={activity.photoUrl}
          caption="Add a note, or just send it"
          trailing={
            <IconButton
              icon="close"
              label="Remove activity"
              variant="inset"
              size={32}
              onPress={() => updateDraft(conversationId, { activity: null })}
            />
          }
        />
      )}
      <MessageInput
        label="Message"
        value={text}
        characterLimit={MAX_MESSAGE_LENGTH}
        canSend={isOnline && Boolean(text.trim() || activity)}
        leading={
          <IconButton
            icon="plus"
            label="Attach an activity"
            variant="inset"
            onPress={() => setIsChooserOpen(true)}
          />
        }
        onChangeText={(newText) => updateDraft(conversationId, { text: newText })}
        onSend={sendDraft}
      />
      <ActivityChooser
        visible={isChooserOpen}
        title="Attach an activity"
        providerId={isProvider ? provider?.id : undefined}
        onChoose={(chosenActivity) => updateDraft(conversationId, { activity: chosenActivity })}
        onClose={() => setIsChooserOpen(false)}
      />
    </>
  );
}
