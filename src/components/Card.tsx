import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '../theme';

interface CardProps extends ViewProps {
  padding?: number;
}

export function Card({ padding = spacing.lg, style, ...viewProps }: CardProps) {
  const styles = useStyles();

  return <View style={[styles.card, { padding }, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors, shadow }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadow },
}));
