import type { PublicUser } from '../../api';
import { useAuth } from '../../contexts/AuthContext';
import { useBlockedUsers } from '../../hooks/useBlocks';
import { useConversations } from '../../hooks/useConversations';
import { usePlans } from '../../hooks/usePlans';
import { getPagedItems } from '../../utils/paging';
import { describeRelation } from './messageTexts';

export interface Recipient {
  user: PublicUser;
  relation: string | undefined;
}

/** The people in the user's conversations, and the other members of the user's plans. */
export function useRecipients() {
  const { userId } = useAuth();
  const conversationsQuery = useConversations();
  const plansQuery = usePlans();
  const blockedUsers = getPagedItems(useBlockedUsers().data);

  const recentRecipients = getPagedItems(conversationsQuery.data).flatMap(
    (conversation): Recipient[] =>
      conversation.otherUser
        ? [{ user: conversation.otherUser, relation: describeRelation(conversation) }]
        : [],
  );
  const excludedIds = new Set([
    userId,
    ...blockedUsers.map(({ id }) => id),
    ...recentRecipients.map(({ user }) => user.id),
  ]);
  const planRecipients: Recipient[] = [];
  for (const plan of getPagedItems(plansQuery.data)) {
    for (const member of plan.members.filter(({ id }) => !excludedIds.has(id))) {
      excludedIds.add(member.id);
      planRecipients.push({ user: member, relation: `In ${plan.title}` });
    }
  }

  return { recentRecipients, planRecipients, conversationsQuery, plansQuery };
}
