import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Label } from '../../design/Label';
import { Tappable } from '../../design/Tappable';
import { SPACE, useColours } from '../../design/theme';
import type { Narration } from '../../narration/narration';
import type { StackNavigation } from '../routes';
import { useTimeAgo } from './useTimeAgo';

export function HistoryRow({ story }: { story: Narration }) {
  const navigation = useNavigation<StackNavigation>();
  const timeAgo = useTimeAgo(story.createdAt);
  const { placeName } = story.visit;
  return (
    <Tappable
      aria-label={`${placeName}, ${timeAgo}`}
      style={[styles.row, { borderColor: useColours().line }]}
      onPress={() => navigation.navigate('Story', { id: story.id })}
    >
      <Label variant="caption" colour="accent">
        {timeAgo}
      </Label>
      <Label variant="strong">{placeName}</Label>
      <Label variant="caption" colour="muted" numberOfLines={2}>
        {story.article?.facts.at(-1) ?? story.text}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.m, borderTopWidth: StyleSheet.hairlineWidth },
});
