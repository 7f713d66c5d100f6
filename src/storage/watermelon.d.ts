// WatermelonDB ships its SQL encoders without types.

declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';

  export default function encodeQuery(query: SerializedQuery): [string, (string | number | null)[]];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeBatch' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

  type EncodedOperation = [cache: number, table: string | null, sql: string, paramLists: (string | number | null)[][]];
  export default function encodeBatch(operations: BatchOperation[], schema: AppSchema): EncodedOperation[];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type { AppSchema } from '@nozbe/watermelondb';

  export function encodeSchema(schema: AppSchema): string;
}
