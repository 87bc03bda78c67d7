import { createContext } from 'react';

export const CLOSED = -1;

export type SheetControl = {
  /** The snap point at which the sheet belongs, or CLOSED. */
  index: number;
  /** A drag ended, heading for this index. The sheet returns unless `index` follows. */
  onDragEnd: (index: number) => void;
  /** Where the library itself puts the sheet when it mounts. */
  mountIndex: number;
  /** It was never placed. After a slow start, all of a sheet's animated reactions may be dead. */
  onStuck: () => void;
};

export const SheetControlContext = createContext<SheetControl | null>(null);
