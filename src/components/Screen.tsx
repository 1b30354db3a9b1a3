import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStyles, spacing } from '../theme';
import { ActionBar } from './ActionBar';
import { LargeTitle } from './LargeTitle';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface BodyProps extends PropsWithChildren {
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh on a `scrollable` screen. */
  onRefresh?: () => Promise<unknown>;
}

interface ScreenProps extends BodyProps, Partial<ScreenHeaderProps> {
  /** For a tab's root: no back button, and `subtitle` above a large `title`. */
  largeTitle?: boolean;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Scrolls, pads and spaces the children. Omit when the child is a list, which does so itself. */
  scrollable?: boolean;
}

export function Screen({
  title,
  largeTitle,
  header,
  scrollable,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Body = scrollable ? ScrollingBody : FixedBody;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {(header || title !== undefined) && (
        <View style={styles.header}>
          {header ??
            (largeTitle ? (
              <LargeTitle
                title={title ?? ''}
                overline={headerProps.subtitle}
                actions={headerProps.actions}
              />
            ) : (
              <ScreenHeader title={title ?? ''} {...headerProps} />
            ))}
        </View>
      )}
      <Body footer={footer} onRefresh={onRefresh}>
        {children}
      </Body>
    </View>
  );
}

function ScrollingBody({ footer, onRefresh, children }: BodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.body}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: getFooterOverlap(insets.bottom) }}>
          <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function FixedBody({ footer, children }: BodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-getFooterOverlap(insets.bottom)}
      style={styles.body}
    >
      <View style={styles.body}>{children}</View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

/** The part of the footer's home-bar padding that an open keyboard may cover. */
export function getFooterOverlap(bottomInset: number): number {
  return Math.max(0, bottomInset - spacing.md);
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { zIndex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
}));
