import { useState } from 'react';

/** The visibility of a sheet or another optional part. */
export function useToggle() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
