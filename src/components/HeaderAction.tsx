import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { useIsNarrowForText } from '../hooks/useIsNarrowForText';

interface HeaderActionProps {
  label: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A header's text button. With large text it is an icon, so that the title is not truncated. */
export function HeaderAction({ icon, ...buttonProps }: HeaderActionProps) {
  return useIsNarrowForText() ? (
    <IconButton icon={icon} iconColor="primary" {...buttonProps} />
  ) : (
    <Button variant="link" compact {...buttonProps} />
  );
}
