import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={colors.onPhoto}
          trackColor={{ true: colors.primary, false: colors.inputBorder }}
        />
      }
    />
  );
}
