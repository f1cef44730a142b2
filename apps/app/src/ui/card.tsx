import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Row, Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { defineStyles, RADIUS, TOUCH_TARGET } from './theme.ts';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card without padding that draws a line between its children. */
export function ListCard({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface TitledCardProps extends Omit<SectionProps, 'title'> {
  title: string | undefined;
}

/** A `ListCard` whose first row holds its title and an action. */
export function TitledCard({ title, action, children }: TitledCardProps): ReactNode {
  const styles = useStyles();
  return (
    <ListCard role="group" aria-label={title}>
      {Boolean(title) && (
        <Row justify="space-between" style={styles.cardHeader}>
          <Text role="heading" aria-level={2} variant="strong">
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </ListCard>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap={8}>
      <Row justify="space-between" style={styles.sectionHeader}>
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  padded: { padding: 16, gap: 12 },
  cardHeader: { minHeight: TOUCH_TARGET + 4, paddingHorizontal: 16, paddingVertical: 4 },
  divider: { height: 1, backgroundColor: colors.border },
  sectionHeader: { paddingHorizontal: 4, paddingTop: 4 },
}));
