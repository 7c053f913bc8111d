import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { layoutStyles } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatNumber } from '@/lib/text/formatCount';
import { SIZE, SPACING } from '@/lib/theme/metrics';

export interface PreviewSection<Item> {
  title: string;
  /** A button at the end of the heading. */
  action?: ReactNode;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'heading'; section: PreviewSection<Item> }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

interface PreviewListProps<Item> {
  header: ReactNode;
  /** A section without items is not shown. */
  sections: readonly PreviewSection<Item>[];
  renderItem: (item: Item) => ReactNode;
}

function listEntries<Item>(section: PreviewSection<Item>): ListEntry<Item>[] {
  const { items } = section;
  const itemEntries = items.map((item, index): ListEntry<Item> => ({
    type: 'item',
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return items.length > 0 ? [{ type: 'heading', section }, ...itemEntries] : [];
}

function renderHeading({ title, action, items }: PreviewSection<unknown>): ReactElement {
  return (
    <View style={[layoutStyles.contentColumn, styles.heading]}>
      <View style={layoutStyles.fill}>
        <SectionHeader title={title} detail={formatNumber(items.length)} />
      </View>
      {action}
    </View>
  );
}

/** A virtualised list of the entries of a file, with one card for each section. */
export function PreviewList<Item>({
  header,
  sections,
  renderItem,
}: PreviewListProps<Item>): ReactNode {
  return (
    <FlashList
      data={sections.flatMap(listEntries)}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === 'heading' ? (
          renderHeading(entry.section)
        ) : (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderItem(entry.item)}
          </CardSegment>
        )
      }
      ListHeaderComponent={<View style={layoutStyles.contentColumn}>{header}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    marginVertical: 2,
  },
});
