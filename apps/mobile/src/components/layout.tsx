import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { Text } from './text';

type FlexProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Stack({ gap, align, justify, isFlexible, style, ...viewProps }: FlexProps) {
  const styles = useStyles();

  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', style, ...flexProps }: FlexProps) {
  const styles = useStyles();

  return <Stack align={align} style={[styles.row, style]} {...flexProps} />;
}

export function Divider() {
  const styles = useStyles();

  return <View style={styles.divider} />;
}

type SectionProps = { title: string; action?: ReactNode; children: ReactNode };

export function Section({ title, action, children }: SectionProps) {
  const styles = useStyles();

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Text variant="label" role="heading" style={styles.flexible}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
