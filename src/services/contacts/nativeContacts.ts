// The current API's picker returns only an id, whose details need access to the whole address book.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Linking, Platform } from 'react-native';

import type { ContactAddress, ContactPickResult, ContactsService } from './types';

async function pickContact(): Promise<ContactPickResult> {
  // The iOS picker returns the chosen contact's details without a permission.
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const contact = await presentContactPickerAsync();
  if (!contact) {
    return { status: 'cancelled' };
  }
  const phoneNumbers = contact.phoneNumbers?.map(({ number }) => number);
  const emails = contact.emails?.map(({ email }) => email);
  return {
    status: 'picked',
    addresses: [...buildAddresses('phone', phoneNumbers), ...buildAddresses('email', emails)],
  };
}

function buildAddresses(
  kind: ContactAddress['kind'],
  values: (string | undefined)[] = [],
): ContactAddress[] {
  return [...new Set(values)].flatMap((value) => (value ? [{ kind, value }] : []));
}

function buildComposerUrl({ kind, value }: ContactAddress, text: string): string {
  const body = `body=${encodeURIComponent(text)}`;
  if (kind === 'email') {
    return `mailto:${encodeURIComponent(value).replace('%40', '@')}?${body}`;
  }
  // An extension follows a comma, a semicolon or an x, and takes no text message.
  const phoneNumber = value.replace(/[,;x].*|[^\d+]/gi, '');
  return `sms:${phoneNumber}${Platform.OS === 'ios' ? '&' : '?'}${body}`;
}

export const nativeContacts: ContactsService = {
  pickContact,
  composeMessage: (address, text) => Linking.openURL(buildComposerUrl(address, text)),
};
