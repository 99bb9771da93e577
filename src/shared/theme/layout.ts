import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  rowEnd: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
  },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stack: { gap: spacing.md },
  compactStack: { gap: spacing.xs },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  list: { flexGrow: 1, padding: spacing.lg },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  listFooter: { gap: spacing.md, marginTop: spacing.md },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  leadingButton: {
    justifyContent: 'flex-start',
    gap: spacing.lg,
    paddingLeft: 15,
  },
  topRight: { position: 'absolute', top: 0, right: 0 },
  untouchable: { pointerEvents: 'none' },
});
