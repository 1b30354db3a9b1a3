export interface ContactAddress {
  kind: 'phone' | 'email';
  value: string;
}

export type ContactPickResult =
  | { status: 'picked'; addresses: ContactAddress[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ContactsService {
  /** Opens the system's contact picker. */
  pickContact: () => Promise<ContactPickResult>;
  /** Opens the phone's own message or mail composer; the user sends the message. */
  composeMessage: (address: ContactAddress, text: string) => Promise<void>;
}
