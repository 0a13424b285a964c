import { useState } from 'react';
import { Button } from '../../ui/button';
import { PrivacySheet } from './privacy-sheet';

export function PrivacyLink() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="plain" label="Privacidade" onPress={() => setIsOpen(true)} />
      {isOpen && <PrivacySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
