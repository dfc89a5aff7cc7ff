import { observer } from 'mobx-react-lite';
import { useApp } from '../appContext';
import type { StackProps } from '../routes';
import { Screen } from '../Screen';
import { StoryList } from './StoryList';

export const StoryScreen = observer(function StoryScreen({ route }: StackProps<'Story'>) {
  const story = useApp().history.stories.find(({ id }) => id === route.params.id);
  return <Screen>{story && <StoryList story={story} history={[]} />}</Screen>;
});
