import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The wallet that the vector files assume. */
export const VECTOR_CONTEXT = { network: 'mainnet', nowMs: 1_800_000_000_000 } as const;

export function readVectors(fileName: string) {
  const directory = process.env.VECTORS_DIRECTORY;
  if (!directory) throw new Error(`Set VECTORS_DIRECTORY to the directory that holds ${fileName}`);
  return JSON.parse(readFileSync(join(directory, fileName), 'utf8'));
}
