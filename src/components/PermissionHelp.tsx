import { Linking } from 'react-native';

import type { IconName } from './Icon';
import { Notice } from './Notice';

interface PermissionHelpProps {
  title: string;
  /** Which switch to turn on in Settings. */
  message: string;
  icon?: IconName;
}

export function PermissionHelp({ title, message, icon = 'lock-outline' }: PermissionHelpProps) {
  return (
    <Notice
      tone="warning"
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
    />
  );
}
