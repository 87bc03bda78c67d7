/** Text by key. A method that takes several keys must be given at least one. */
export type KeyValueStorage = {
  keys: () => Promise<string[]>;
  read: (key: string) => Promise<string | null>;
  readMany: (keys: readonly string[]) => Promise<[key: string, text: string | null][]>;
  write: (key: string, text: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
};

/** What storage holds, by key. Null stands for a text that is there but could not be read. */
export type StoredTexts = ReadonlyMap<string, string | null>;
