import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface MessageViewProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The button that leads on. */
  children?: ReactNode;
}

/** An empty or failed state: a drawing, one sentence and what to do next. */
export function MessageView({ illustration, title, message, children }: MessageViewProps): ReactElement {
  return (
    <View style={styles.view}>
      <Illustration name={illustration} />
      <Text variant="pageTitle" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xl,
  },
  title: { marginTop: theme.spacing.md },
  actions: { alignSelf: 'stretch', gap: theme.spacing.sm, marginTop: theme.spacing.md },
});
