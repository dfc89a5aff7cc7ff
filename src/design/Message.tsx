import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Label } from './Label';
import { Page } from './Page';
import { RoadsideSign } from './RoadsideSign';
import { SPACE } from './theme';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
}

/** A whole page with one thing to say. */
export function Message({ icon, title, children }: Props) {
  const { width, height } = useSafeAreaFrame();
  return (
    <Page contentContainerStyle={styles.page}>
      {height > width && <RoadsideSign icon={icon} />}
      <Label role="heading" variant="headline">
        {title}
      </Label>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xl, gap: SPACE.l },
});
