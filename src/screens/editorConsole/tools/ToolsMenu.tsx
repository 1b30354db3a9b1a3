import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { EditorOverview } from '../../../api';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { IconName } from '../../../components/Icon';
import { useEditorOverview } from '../../../hooks/useEditorConsole';
import { formatNumber } from '../../../utils/text';

interface Tool {
  screen: 'DropInPlaces' | 'ProviderVerification' | 'FailedRefunds' | 'SuspendedUsers' | 'AuditLog';
  icon: IconName;
  title: string;
  subtitle: string;
  countField?: keyof EditorOverview;
}

const TOOLS: Tool[] = [
  {
    screen: 'DropInPlaces',
    icon: 'pine-tree',
    title: 'Drop-in places',
    subtitle: 'Parks, museums and libraries',
  },
  {
    screen: 'ProviderVerification',
    icon: 'check-decagram-outline',
    title: 'Providers to verify',
    subtitle: 'Businesses without a badge',
    countField: 'unverifiedProviderCount',
  },
  {
    screen: 'FailedRefunds',
    icon: 'cash-refund',
    title: 'Failed refunds',
    subtitle: 'Families waiting for their money',
    countField: 'failedRefundCount',
  },
  {
    screen: 'SuspendedUsers',
    icon: 'account-cancel-outline',
    title: 'Suspended accounts',
    subtitle: 'Restore someone’s access',
    countField: 'suspendedUserCount',
  },
  { screen: 'AuditLog', icon: 'history', title: 'Audit log', subtitle: 'Who did what, and when' },
];

export function ToolsMenu() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const overview = useEditorOverview().data;
  const pendingCount = overview ? overview.unverifiedProviderCount + overview.failedRefundCount : 0;

  function openTool({ screen }: Tool) {
    setIsOpen(false);
    navigation.navigate(screen);
  }

  return (
    <>
      <IconButton
        icon="view-grid-outline"
        label="More tools"
        badgeCount={pendingCount}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="More tools" onClose={() => setIsOpen(false)}>
        <ListGroup plain>
          {TOOLS.map((tool) => {
            const count = tool.countField && overview?.[tool.countField];
            return (
              <ListRow
                key={tool.screen}
                leading={<IconCircle icon={tool.icon} tone="info" />}
                title={tool.title}
                subtitle={tool.subtitle}
                value={count ? formatNumber(count) : undefined}
                onPress={() => openTool(tool)}
              />
            );
          })}
        </ListGroup>
      </Sheet>
    </>
  );
}
