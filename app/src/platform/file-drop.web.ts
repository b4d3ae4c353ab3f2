import { useEffect, useEffectEvent, useState } from 'react';
import type * as phone from './file-drop';
import { toPicked } from './pickers.web';

export const useFileDrop: typeof phone.useFileDrop = (view, onDrop) => {
  const [over, setOver] = useState(false);

  const handle = useEffectEvent((event: DragEvent) => {
    const { type, dataTransfer, currentTarget, relatedTarget } = event;
    if (!dataTransfer?.types.includes('Files')) {
      return;
    }
    // Left to itself, the browser would open the file in place of the app.
    event.preventDefault();
    dataTransfer.dropEffect = onDrop ? 'copy' : 'none';
    const inside = type === 'dragover' || (currentTarget as Node).contains(relatedTarget as Node);
    setOver(inside && onDrop !== undefined);
    if (type === 'drop') {
      const items = Array.from(dataTransfer.items).filter(item => item.kind === 'file');
      const plain = items.filter(item => !item.webkitGetAsEntry()?.isDirectory);
      const files = plain.flatMap(item => item.getAsFile() ?? []);
      onDrop?.(files.map(toPicked), plain.length < items.length);
    }
  });

  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const mounted = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      element.addEventListener(type, event => handle(event), { signal: mounted.signal });
    }
    return () => mounted.abort();
  }, [view]);

  return over;
};
