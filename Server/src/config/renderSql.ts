import { noopEncoder, Param, SQL, StringChunk } from "drizzle-orm";

export interface Rendered {
  sql: string;
  params: unknown[];
}

/**
 * A statement's text and values, as Drizzle would give them, for one made only of text and values.
 * Any other, such as one that names a model's column, gives nothing. Drizzle's own walk tests each
 * piece against every kind of piece and builds arrays at each level, which outweighs the rest of a request.
 */
export function renderSql(statement: SQL): Rendered | undefined {
  const rendered: Rendered = { sql: "", params: [] };

  function add(chunk: unknown): boolean {
    if (chunk instanceof StringChunk) {
      for (const text of chunk.value) rendered.sql += text;
      return true;
    }
    if (chunk instanceof SQL) return chunk.queryChunks.every(add);
    if (chunk === undefined) return true;
    const bare = chunk instanceof Param && chunk.encoder === noopEncoder;
    if (!bare && typeof chunk === "object" && chunk !== null) return false;
    rendered.sql += `$${rendered.params.push(bare ? chunk.value : chunk)}`;
    return true;
  }

  return add(statement) ? rendered : undefined;
}
