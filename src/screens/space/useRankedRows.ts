import { useState } from 'react';

import type { TreeScan } from '@/services/files/scan';

import { rank, type Ranked, type Ranking } from './ranking';

/** Once rows are held, what the scan finds goes below them, so that none moves under a finger. */
export function useRankedRows(scan: TreeScan | undefined, running: boolean) {
  const [ranking, setRanking] = useState<Ranking>('largestFiles');
  const [held, setHeld] = useState<Ranked[]>([]);
  const [sorts, setSorts] = useState(0);
  const latest = scan ? rank(scan, ranking) : [];
  // A map keeps each row's first place, and its latest figures.
  const rows = [...new Map([...held, ...latest].map((row) => [row.path, row])).values()];
  const release = () => setHeld([]);

  return {
    rows,
    ranking,
    viewKey: `${sorts}`,
    isOutOfOrder: latest.some(({ amount }, at) => amount !== rows[at]?.amount),
    hold: () => void (running && setHeld(rows)),
    release,
    rankBy(next: Ranking) {
      release();
      setRanking(next);
    },
    sortAgain() {
      release();
      setSorts(sorts + 1);
    },
  };
}
