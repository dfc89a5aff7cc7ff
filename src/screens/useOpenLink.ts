import type { LinkItem } from '../narration/narration';
import { useApp } from './appContext';

export function useOpenLink() {
  const { shell, notices } = useApp();
  return (link: LinkItem) => shell.openLink(link).catch(() => notices.show({ kind: 'linkFailed' }));
}
