/** Keeps the rows that changed, so that they outlive a restart of the dev entry. */
export interface StateStorage {
  listRows(tableName: string): [key: string, row: unknown][];
  saveRow(tableName: string, key: string, row: unknown): void;
  /** Resolves when every row passed to `saveRow` is written. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

/**
 * One agency's records of one type, as JSON values. Fixture rows are rebuilt at each start, so
 * their dates stay relative to today; only rows passed to `set` are stored.
 */
export class StateTable<Row> {
  private readonly rows: Map<string, Readonly<Row>>;

  constructor(
    private readonly name: string,
    fixtureRows: [key: string, row: Row][],
    private readonly storage?: StateStorage,
  ) {
    const storedRows = (storage?.listRows(name) ?? []) as [string, Row][];
    this.rows = new Map([...fixtureRows, ...storedRows]);
  }

  get size(): number {
    return this.rows.size;
  }

  get(key: string): Readonly<Row> | undefined {
    return this.rows.get(key);
  }

  set(key: string, row: Row): void {
    this.rows.set(key, row);
    this.storage?.saveRow(this.name, key, row);
  }

  listRows(): Readonly<Row>[] {
    return [...this.rows.values()];
  }
}
