import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Row } from './Stack';
import { Titled } from './Titled';

export function Card({ selected = false, style, ...rest }: ViewProps & { selected?: boolean }) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, selected && styles.selected, style]} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function IconSquare({ glyph, active = false }: { glyph: Glyph; active?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.square, active && styles.activeSquare]}>
      <Icon glyph={glyph} color={active ? 'onPrimary' : 'icon'} />
    </View>
  );
}

interface CardHeaderProps {
  icon?: Glyph;
  title: string;
  subtitle?: string;
  /** Stands at the end of the row. */
  children?: ReactNode;
}

export function CardHeader({ icon, title, subtitle, children }: CardHeaderProps) {
  return (
    <Row gap="gap">
      {icon && <IconSquare glyph={icon} />}
      <Titled fill variant="cardTitle" title={title} hint={subtitle} />
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.card,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.icon, backgroundColor: colors.primaryWash },
  list: { gap: space.xs, paddingVertical: space.xs },
  divider: { height: 1, backgroundColor: colors.divider },
  square: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.raised,
  },
  activeSquare: { backgroundColor: colors.primary },
}));
