import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

import { layout } from './layout';
import { page } from './Page';
import { PanelSlice } from './Panel';

/** Without this a list scrolls to hide a record that is added at its top. */
export const NO_ANCHORING = { disabled: true };

interface Props<Item> {
  header: ReactNode;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A page of records in one virtualised panel. */
export function PanelList<Item extends { id: string }>({
  header,
  items,
  renderRow,
}: Props<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={page.margins}
      ListHeaderComponent={<View style={[layout.stack, styles.header]}>{header}</View>}
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </PanelSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
