import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_LINE_WIDTH, SPACE } from '../../design/theme';
import type { LinkItem, Narration } from '../../narration/narration';
import { useApp } from '../appContext';
import { useIsWatched } from '../useIsWatched';
import { HistoryRow } from './HistoryRow';
import { LinkRow, LinksProgress } from './LinkRows';
import { SectionTitle } from './SectionTitle';
import { StoryArticle } from './StoryArticle';
import { ThemeChips } from './ThemeChips';

type Item =
  | { kind: 'title'; key: string }
  | { kind: 'link'; key: string; link: LinkItem }
  | { kind: 'linksProgress' | 'past'; key: string; story: Narration };

function renderItem({ item }: { item: Item }) {
  switch (item.kind) {
    case 'title':
      return <SectionTitle>{item.key}</SectionTitle>;
    case 'link':
      return <LinkRow link={item.link} />;
    case 'linksProgress':
      return <LinksProgress story={item.story} />;
    case 'past':
      return <HistoryRow story={item.story} />;
  }
}

/** A story with its chips, links and history, as one list so that the page scrolls as one. */
export function StoryList({ story, history }: { story: Narration; history: readonly Narration[] }) {
  const { relatedLinks, text } = useApp();
  const isWatched = useIsWatched();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;

  useEffect(() => {
    if (isWatched) void relatedLinks.load(story.id);
  }, [relatedLinks, story.id, isWatched]);

  const items: Item[] = [
    { kind: 'title', key: text.magazine.links },
    ...story.links.map((link): Item => ({ kind: 'link', key: link.url, link })),
    { kind: 'linksProgress', key: 'linksProgress', story },
  ];
  if (history.length > 0) items.push({ kind: 'title', key: text.magazine.history });
  items.push(...history.map((past): Item => ({ kind: 'past', key: past.id, story: past })));

  return (
    <View style={styles.column}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACE.l, paddingBottom }}
        ListHeaderComponent={
          <>
            <StoryArticle story={story} />
            <ThemeChips visit={story.visit} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_LINE_WIDTH, alignSelf: 'center' },
});
