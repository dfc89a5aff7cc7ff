import { Banner } from '../design/Banner';
import { LANGUAGE_NAMES } from '../languages/screens/screenText';
import type { Notice } from '../notices/Notices';
import { useApp } from './appContext';

export function NoticeBanner({ notice }: { notice: Notice }) {
  const { notices, text } = useApp();
  const message =
    notice.kind === 'noVoice'
      ? text.notices.noVoice(LANGUAGE_NAMES[notice.language])
      : text.notices[notice.kind];
  return (
    <Banner
      message={message}
      action={text.common.dismiss}
      onPress={() => notices.dismiss(notice.kind)}
    />
  );
}
