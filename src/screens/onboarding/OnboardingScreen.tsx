import AudioLines from 'lucide-react-native/icons/audio-lines';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../design/Button';
import { Label } from '../../design/Label';
import { Message } from '../../design/Message';
import { SPACE } from '../../design/theme';
import { useApp } from '../appContext';
import { PrivacyNote } from '../PrivacyNote';
import { Screen } from '../Screen';
import { PageDots } from './PageDots';

export function OnboardingScreen() {
  const { guide, settings, text } = useApp();
  const { onboarding } = text;
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const [isAsking, setIsAsking] = useState(false);

  const cards = [
    { icon: AudioLines, title: onboarding.storyTitle, body: <Label>{onboarding.story}</Label> },
    { icon: MapPin, title: onboarding.locationTitle, body: <Label>{onboarding.location}</Label> },
    { icon: ShieldCheck, title: text.privacy.title, body: <PrivacyNote /> },
  ];
  const isLast = page === cards.length - 1;

  function next() {
    setPage(page + 1);
    pager.current?.scrollTo({ x: (page + 1) * width, animated: false });
  }

  async function finish() {
    setIsAsking(true);
    await guide.askForLocation();
    await settings.update({ onboardingDone: true });
    setIsAsking(false);
  }

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.fill}>
      <Screen>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {cards.map(({ icon, title, body }, index) => (
            <View key={title} aria-hidden={index !== page} style={{ width, height: '100%' }}>
              <Message icon={icon} title={title}>
                {body}
              </Message>
            </View>
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <PageDots page={page} count={cards.length} />
          <Button
            isPrimary
            label={isLast ? onboarding.finish : onboarding.next}
            disabled={isAsking}
            style={styles.button}
            onPress={isLast ? finish : next}
          />
        </View>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.l,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.l,
  },
  button: { minWidth: 160, minHeight: 56 },
});
