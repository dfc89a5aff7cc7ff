import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/Button';
import { Label } from '../../design/Label';
import { Tappable } from '../../design/Tappable';
import { SPACE } from '../../design/theme';
import { articleLink, TEXT_LICENCE } from '../../magazine/links';
import type { LinkItem, Narration } from '../../narration/narration';
import { useApp } from '../appContext';
import { personaName } from '../personaName';
import { useOpenLink } from '../useOpenLink';
import { useTimeAgo } from './useTimeAgo';

function CreditLink({ label, link }: { label: string; link: LinkItem }) {
  const openLink = useOpenLink();
  return (
    <Tappable
      role="link"
      aria-label={label}
      style={styles.creditLink}
      onPress={() => openLink(link)}
    >
      <Label variant="caption" colour="muted" style={styles.underlined}>
        {label}
      </Label>
    </Tappable>
  );
}

export const StoryArticle = observer(function StoryArticle({ story }: { story: Narration }) {
  const { guide, text } = useApp();
  const { visit, article } = story;
  const isPlaying = guide.speaking?.text === story.text;
  const byline = [
    personaName(story.personaId, story.personaName, text),
    useTimeAgo(story.createdAt),
    text.sources[story.source],
  ];

  return (
    <View style={styles.article}>
      <View style={styles.heading}>
        {visit.region !== null && (
          <Label variant="strong" colour="accent">
            {visit.region}
          </Label>
        )}
        <Label role="heading" variant="headline">
          {visit.source === 'bundled' ? text.guide.near(visit.placeName) : visit.placeName}
        </Label>
        <Label variant="caption" colour="muted">
          {byline.join(' · ')}
        </Label>
      </View>
      <Label variant="reading" selectable accessibilityLanguage={story.language}>
        {story.text}
      </Label>
      <View>
        <Button
          icon={isPlaying ? Square : Volume2}
          label={isPlaying ? text.magazine.stop : text.magazine.play}
          isPrimary
          style={styles.play}
          onPress={() => (isPlaying ? guide.hush() : guide.play(story))}
        />
        {article && (
          <View style={styles.credit}>
            <CreditLink label={text.magazine.credit(article.title)} link={articleLink(article)} />
            <CreditLink label={TEXT_LICENCE.title} link={TEXT_LICENCE} />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  article: { gap: SPACE.l, paddingTop: SPACE.s },
  heading: { gap: SPACE.xs },
  play: { alignSelf: 'flex-start' },
  credit: { flexDirection: 'row', columnGap: SPACE.m, marginTop: SPACE.s },
  creditLink: { flexShrink: 1, minWidth: 96 },
  underlined: { textDecorationLine: 'underline' },
});
