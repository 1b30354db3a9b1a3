import { Platform, Share } from 'react-native';

export interface SharedLink {
  title: string;
  url: string;
}

export async function shareLink({ title, url }: SharedLink): Promise<void> {
  // Android ignores the `url` key, so the address has to be part of the message.
  await (Platform.OS === 'ios'
    ? Share.share({ message: title, url }, { subject: title })
    : Share.share({ title, message: `${title}\n${url}` }));
}
