import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Label } from '../../design/Label';
import { Row } from '../../design/Row';
import { SPACE } from '../../design/theme';

export function LicenceRow({
  name,
  licence,
  notice,
}: Record<'name' | 'licence' | 'notice', string>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={name}
        detail={licence}
        trailing={isOpen ? ChevronUp : ChevronDown}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Label variant="caption" style={{ padding: SPACE.l }}>
          {notice}
        </Label>
      )}
    </>
  );
}
