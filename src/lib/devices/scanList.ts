import type { Sighting } from '../link/ble/scan';

/** Rows are only ever added at the end, so the list holds still under a finger. */
export interface ScanList {
  rows: Sighting[];
  /** Nameless devices are mostly other people's gadgets, and wait here until asked for. */
  unnamed: Sighting[];
}

export const EMPTY_SCAN_LIST: ScanList = { rows: [], unnamed: [] };

export function withSighting({ rows, unnamed }: ScanList, sighting: Sighting): ScanList {
  const isSame = ({ bleId }: Sighting) => bleId === sighting.bleId;
  const known = rows.find(isSame) ?? unnamed.find(isSame);
  const merged = { ...sighting, name: sighting.name ?? known?.name, rssi: sighting.rssi ?? known?.rssi };
  if (rows.some(isSame)) return { rows: rows.map((row) => (isSame(row) ? merged : row)), unnamed };
  const others = unnamed.filter((other) => !isSame(other));
  return merged.name ? { rows: [...rows, merged], unnamed: others } : { rows, unnamed: [...others, merged] };
}

export function withUnnamedShown({ rows, unnamed }: ScanList): ScanList {
  const nearestFirst = [...unnamed].sort((a, b) => (b.rssi ?? -200) - (a.rssi ?? -200));
  return { rows: [...rows, ...nearestFirst], unnamed: [] };
}
