import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { Label } from '../../design/Label';
import { Row } from '../../design/Row';
import { domainOf } from '../../magazine/links';
import type { LinkItem, Narration } from '../../narration/narration';
import { useApp } from '../appContext';
import { useOpenLink } from '../useOpenLink';

const ICONS = { map: MapIcon, wikipedia: BookOpen, web: Globe, external: Globe };
const FLUSH_WITH_PAGE = { paddingHorizontal: 0 };

export function LinkRow({ link }: { link: LinkItem }) {
  const { text } = useApp();
  const openLink = useOpenLink();
  return (
    <Row
      role="link"
      title={link.title}
      detail={link.kind === 'map' ? text.magazine.map : domainOf(link.url)}
      leading={ICONS[link.kind]}
      trailing={ExternalLink}
      style={FLUSH_WITH_PAGE}
      onPress={() => openLink(link)}
    />
  );
}

export const LinksProgress = observer(function LinksProgress({ story }: { story: Narration }) {
  const { relatedLinks, text } = useApp();
  const progress = relatedLinks.progressOf(story.id);
  if (!progress) return null;
  if (progress === 'loading') return <Label colour="muted">{text.magazine.linksLoading}</Label>;
  return (
    <Row
      title={text.common.retry}
      detail={text.magazine.linksFailed}
      leading={RefreshCw}
      style={FLUSH_WITH_PAGE}
      onPress={() => relatedLinks.load(story.id)}
    />
  );
});
