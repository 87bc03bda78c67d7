import { createContext } from 'react';

export const CLOSED = -1;

export type SheetControl = {
  /** The snap point at which the sheet belongs, or CLOSED. */
  index: number;
  /** A drag ended, heading for this index. The sheet returns unless `index` follows. */
  onDragEnd: (index: number) => void;
  /** Where the library itself puts the sheet when it mounts. */
  mountIndex: number;
};

export const SheetControlContext = createContext<SheetControl | null>(null);
