import { Label } from '../design/Label';
import { useApp } from './appContext';

export function PrivacyNote() {
  const { shell, text } = useApp();
  return (
    <>
      <Label>{text.privacy.developer}</Label>
      <Label>{text.privacy.others}</Label>
      {shell.modelReportsUsage && <Label>{text.privacy.model}</Label>}
    </>
  );
}
