import { Label } from '../../design/Label';
import { SPACE } from '../../design/theme';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Label role="heading" variant="title" style={{ paddingTop: SPACE.xl, paddingBottom: SPACE.s }}>
      {children}
    </Label>
  );
}
