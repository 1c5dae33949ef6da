import { useState } from 'react';

/** Tracks which one of a component's sheets is open. */
export function useSheet() {
  const [name, setName] = useState(null);
  return { name, open: setName, close: () => setName(null) };
}
