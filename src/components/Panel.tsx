import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Caption } from './Text';

/** The room inside a panel of the given width. */
export function insidePanel(width: number): number {
  return Math.max(0, width - 2 * (space.lg + size.line));
}

export function Panel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.whole, style]} />;
}

export function TappablePanel({ style, ...props }: TappableProps): ReactNode {
  const styles = useStyles();
  return <Tappable {...props} style={[styles.surface, styles.whole, style]} />;
}

interface SliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a panel, so that a virtualised list can look like one. */
export function PanelSlice({ isFirst, isLast, children }: SliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.slice, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <View style={styles.rule} />}
      {children}
    </View>
  );
}

/** A panel with a line between its children. */
export function RowPanel({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <PanelSlice isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </PanelSlice>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  beside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, beside, children }: SectionProps): ReactNode {
  return (
    <View style={useStyles().section}>
      <View style={layout.spread}>
        <Caption role="heading">{title}</Caption>
        {beside}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  surface: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    paddingHorizontal: space.lg,
  },
  whole: { borderWidth: size.line, borderRadius: radius.card, paddingVertical: space.md },
  // Padded by the last row's border, since a list overlooks a change of one point and leaves a seam.
  slice: { borderLeftWidth: size.line, borderRightWidth: size.line, paddingBottom: size.line },
  top: {
    borderTopWidth: size.line,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    paddingBottom: 0,
    borderBottomWidth: size.line,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  rule: { height: size.line, backgroundColor: palette.hairline },
  section: { gap: space.md, paddingTop: space.xs },
}));
