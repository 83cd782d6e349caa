import { createReadStream } from 'node:fs';

import { JSONParser, TokenType } from '@streamparser/json';

import { ImportError } from './importer';

const MEGABYTE = 1024 * 1024;

export const JSON_LIMITS = { recordBytes: 32 * MEGABYTE, depth: 64 };

export interface JsonRecord {
  /** Like `Record 12`, counting from the start of the file. */
  where: string;
  /** The keys that lead to the record, like `['results', 11]`. Empty for a whole document. */
  path: (string | number)[];
  value: unknown;
}

/**
 * Streams the values at the given paths, such as `$.results.*`, from one JSON document or from several in a row
 * (NDJSON). A record inside another record comes first, and is left out of the outer one. Yields nothing when no
 * path matches. Throws `ImportError` for a file that is not JSON, is cut short, or passes `JSON_LIMITS`.
 */
export async function* readJsonRecords(
  file: string,
  paths: readonly string[],
): AsyncGenerator<JsonRecord> {
  const parser = new JSONParser({
    paths: [...paths],
    keepStack: false,
    separator: '',
    stringBufferSize: 64 * 1024,
  });
  const ready: JsonRecord[] = [];
  let count = 0;
  let depth = 0;
  let bytesSinceRecord = 0;
  const refuse = (cause: string): ImportError =>
    new ImportError(`Record ${count + 1}: ${cause}`);

  parser.onToken = ({ token }) => {
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET)
      depth -= 1;
    if (token !== TokenType.LEFT_BRACE && token !== TokenType.LEFT_BRACKET)
      return;
    if ((depth += 1) > JSON_LIMITS.depth)
      throw refuse(`It nests more than ${JSON_LIMITS.depth} levels deep.`);
  };
  parser.onValue = ({ value, key, parent, stack }) => {
    // The parser keeps a value that lies inside another wanted one, which would hold a whole bundle in memory.
    if (parent && key !== undefined && stack.some((outer) => outer.emit)) {
      if (Array.isArray(parent)) parent.pop();
      else Reflect.deleteProperty(parent, key);
    }
    count += 1;
    bytesSinceRecord = 0;
    ready.push({
      where: `Record ${count}`,
      path: [...stack.map((outer) => outer.key), key].flatMap((at) => at ?? []),
      value,
    });
  };

  /** The parser's own messages quote the file, which may be a member's data. */
  function attempt(step: () => void, cause: string): void {
    try {
      step();
    } catch (error) {
      throw error instanceof ImportError ? error : refuse(cause);
    }
  }

  for await (const chunk of createReadStream(file) as AsyncIterable<Buffer>) {
    bytesSinceRecord += chunk.length;
    attempt(
      () => parser.write(chunk),
      'It is not valid JSON in UTF-8. Unzip a compressed file first.',
    );
    if (bytesSinceRecord > JSON_LIMITS.recordBytes)
      throw refuse(
        `It is larger than ${JSON_LIMITS.recordBytes / MEGABYTE} MB, or the file has another layout.`,
      );
    yield* ready.splice(0);
  }
  attempt(() => parser.end(), 'The file ends before its JSON does.');
  yield* ready.splice(0);
}
