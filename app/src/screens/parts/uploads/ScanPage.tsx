import { PageCard, type PageCardProps } from '@components/uploads/PageCard';
import { unsentService, type Unsent, type UnsentPart } from '@services/unsent.service';
import { useEffect, useState } from 'react';

export interface ScanPageProps extends Omit<PageCardProps, 'uri' | 'size' | 'turns'> {
  scan: Unsent;
  page: UnsentPart;
}

/** A page's card, with its picture from lasting storage. */
export function ScanPage({ scan: { scope, id }, page, ...card }: ScanPageProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    unsentService.uriOfPart({ scope, id }, page.id).then(setUri, () => setUri(undefined));
  }, [scope, id, page.id]);
  return <PageCard {...card} uri={uri} size={page.size} turns={page.turns} />;
}
