import { z } from 'zod';
import { parseJson } from '../../domain/parseJson';
import {
  recordSchemas,
  type RecordKind,
  type StoredRecord,
} from '../../domain/records/recordSchema';
import { toBytes, toRoughText } from './text';

export const MAX_LOG_BYTES = 64 * 1024;

const lineSchema = z.object({
  kind: z.string(),
  key: z.string(),
  value: z.unknown(),
  stamp: z.int(),
  device: z.string(),
});

const isKind = (kind: string): kind is RecordKind => Object.hasOwn(recordSchemas, kind);

/** Null for a damaged line. A kind that a later release added is no damage, and gives nothing. */
function readLine(line: string): StoredRecord[] | null {
  const { data } = lineSchema.safeParse(parseJson(line));
  if (!data) return null;
  if (!isKind(data.kind)) return [];
  const value = data.value === null ? null : recordSchemas[data.kind].safeParse(data.value).data;
  return value === undefined ? null : [{ ...data, value } as StoredRecord];
}

/** A log's complete lines. One without its line end is still being written, or still arriving. */
export function completeLines(bytes: Uint8Array): string {
  return toRoughText(bytes.subarray(0, bytes.lastIndexOf(0x0a) + 1));
}

/** `fault` names the first line that was left out, if any was. */
export function readLog(text: string): { records: StoredRecord[]; fault?: string } {
  const records: StoredRecord[] = [];
  let fault: string | undefined;
  text.split('\n').forEach((line, index) => {
    if (line.trim() === '') return;
    const read = readLine(line);
    if (read) records.push(...read);
    else fault ??= `Line ${index + 1} is not a valid record. The other lines were read.`;
  });
  return { records, fault };
}

/** The text of the last log with these records appended, and of as many new logs as they need. */
export function appendToLog(tail: string, records: readonly StoredRecord[]): string[] {
  const logs: string[] = [];
  let text = tail;
  let size = toBytes(tail).length;
  for (const { kind, key, value, stamp, device } of records) {
    const line = `${JSON.stringify({ kind, key, value, stamp, device })}\n`;
    const lineSize = toBytes(line).length;
    if (size > 0 && size + lineSize > MAX_LOG_BYTES) {
      logs.push(text);
      text = '';
      size = 0;
    }
    text += line;
    size += lineSize;
  }
  return [...logs, text];
}
