import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import { observer } from 'mobx-react-lite';
import { Button } from '../../design/Button';
import { Message } from '../../design/Message';
import { useApp } from '../appContext';
import type { TabRoutes } from '../routes';
import { Screen } from '../Screen';
import { StoryList } from './StoryList';

export const MagazineScreen = observer(function MagazineScreen({
  navigation,
}: BottomTabScreenProps<TabRoutes>) {
  const { history, text } = useApp();
  return (
    <Screen>
      {history.latest ? (
        <StoryList story={history.latest} history={history.stories} />
      ) : (
        <Message icon={BookOpen} title={text.magazine.empty}>
          <Button
            isPrimary
            label={text.magazine.toGuide}
            onPress={() => navigation.navigate('Guide')}
          />
        </Message>
      )}
    </Screen>
  );
});
