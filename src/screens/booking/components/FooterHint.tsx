import type { PropsWithChildren } from 'react';

import { Text } from '../../../components/Text';

/** A line above a pinned button. Its size is capped, so that the footer leaves room for the form. */
export function FooterHint({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}
