import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../design/theme';
import { useApp } from './appContext';
import { NoticeBanner } from './NoticeBanner';

/** A screen under a header, with the latest notice above its content. */
export const Screen = observer(function Screen({ children }: PropsWithChildren) {
  const [notice] = useApp().notices.all;
  return (
    <SafeAreaView edges={['left', 'right']} style={{ flex: 1 }}>
      {notice && (
        <View style={{ padding: SPACE.s }}>
          <NoticeBanner notice={notice} />
        </View>
      )}
      {children}
    </SafeAreaView>
  );
});
