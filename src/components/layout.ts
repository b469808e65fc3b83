import { StyleSheet } from 'react-native';

import { size, space } from '@/theme/metrics';

/** The few arrangements that screens are made of. Rows wrap, so large text is never clipped. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  stack: { gap: space.md },
  closeStack: { gap: space.sm },
  tightStack: { gap: space.xs },
  lines: { flex: 1, gap: space.hair },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingVertical: space.md,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    flexShrink: 1,
  },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  toEnd: { marginLeft: 'auto' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: size.halfRow },
});
