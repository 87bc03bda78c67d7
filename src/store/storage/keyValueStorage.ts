/** Text by key. A method that takes several keys must be given at least one. */
export type KeyValueStorage = {
  keys: () => Promise<string[]>;
  read: (key: string) => Promise<string | null>;
  readMany: (keys: readonly string[]) => Promise<[key: string, text: string | null][]>;
  write: (key: string, text: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
};
