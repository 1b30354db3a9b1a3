import { useMutation } from '@tanstack/react-query';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PermissionHelp } from '../../../components/PermissionHelp';
import { Text } from '../../../components/Text';
import { useServices } from '../../../contexts/ServicesContext';
import type { ContactAddress } from '../../../services/contacts/types';

interface ContactInviteProps {
  /** The message, which the user sees in the phone's composer before sending. */
  text: string;
}

export function ContactInvite({ text }: ContactInviteProps) {
  const { contacts } = useServices();
  const composer = useMutation({
    mutationFn: (address: ContactAddress) => contacts.composeMessage(address, text),
  });
  // The user chooses the address even if there is only one: iOS cannot open the composer while
  // the picker is closing.
  const picker = useMutation({ mutationFn: contacts.pickContact, onMutate: composer.reset });
  const addresses = picker.data?.status === 'picked' ? picker.data.addresses : undefined;

  return (
    <>
      <Button
        label="Choose from contacts"
        icon="contacts-outline"
        variant="secondary"
        loading={picker.isPending}
        onPress={() => picker.mutate()}
      />
      {picker.data?.status === 'denied' && (
        <PermissionHelp
          title="Contacts are turned off"
          message="In Settings, allow Contacts for Puddlehop. Or share the link instead."
        />
      )}
      {(picker.isError || composer.isError) && (
        <Notice tone="error" message="That didn’t open on this phone. Share the link instead." />
      )}
      {addresses?.length === 0 && (
        <Notice tone="warning" message="That contact has no phone number or email address." />
      )}
      {addresses && addresses.length > 0 && (
        <ListGroup plain title="Send the invite to">
          {addresses.map((address) => (
            <ListRow
              key={address.value}
              icon={address.kind === 'phone' ? 'message-text-outline' : 'email-outline'}
              title={address.value}
              onPress={() => composer.mutate(address)}
            />
          ))}
        </ListGroup>
      )}
      <Text variant="caption" color="textMuted" align="center">
        Your contacts stay on your phone.
      </Text>
    </>
  );
}
