import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import Palette from 'lucide-react-native/icons/palette';
import Store from 'lucide-react-native/icons/store';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import { Button } from '../../design/Button';
import { Chips } from '../../design/Chips';
import { themedSearch, THEMES } from '../../magazine/links';
import type { PlaceVisit } from '../../narration/narration';
import { useApp } from '../appContext';
import { useOpenLink } from '../useOpenLink';
import { SectionTitle } from './SectionTitle';

const ICONS = {
  heritage: Landmark,
  food: Utensils,
  views: Mountain,
  nature: Trees,
  markets: Store,
  museums: Palette,
};

export function ThemeChips({ visit }: { visit: PlaceVisit }) {
  const { text } = useApp();
  const openLink = useOpenLink();
  return (
    <>
      <SectionTitle>{text.magazine.explore}</SectionTitle>
      <Chips>
        {THEMES.map((theme) => (
          <Button
            key={theme}
            role="link"
            icon={ICONS[theme]}
            label={text.themes[theme]}
            onPress={() => openLink(themedSearch(text.themes[theme], visit))}
          />
        ))}
      </Chips>
    </>
  );
}
