export type TextStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type ListableStorage = TextStorage & { getAllKeys(): Promise<readonly string[]> };
