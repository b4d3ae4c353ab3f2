import type { AccessChange, Reader } from '@ecm/core/files';
import { useT } from '@i18n';
import { useRoleName } from './useRoleName';

/** Says who gains and who loses access by a move. No change gives no lines. */
export function useAccessLines(): (change: AccessChange) => string[] {
  const t = useT();
  const roleName = useRoleName();
  const line = (key: 'files.gains' | 'files.loses', readers: Reader[]): string[] => {
    const names = readers.map(reader => (reader.kind === 'role' ? roleName(reader) : reader.name));
    return names.length > 0 ? [t(key, { names: names.join(', ') })] : [];
  };
  return ({ gains, losses }) => [...line('files.gains', gains), ...line('files.loses', losses)];
}
