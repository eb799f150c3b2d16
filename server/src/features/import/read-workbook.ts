import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { Refusal } from '../../infra/errors';
import { addRow, type Row, type Sheet } from './sheet';
import { text } from './text';

const MAX_UNPACKED_BYTES = 150_000_000;
const MAX_HEAP_MB = 768;
const MAX_READING_MS = 30_000;

/** The parser works in one long stretch, so it gets a thread, which can also be limited and stopped. */
const readInThread = `
  const { parentPort, workerData: { parser, bytes } } = require('node:worker_threads');
  require(parser).default(Buffer.from(bytes)).then((sheets) => parentPort.postMessage(sheets));`;

function checkUnpackedSize(bytes: Buffer): void {
  let total = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  if (total > MAX_UNPACKED_BYTES) throw new Refusal('too_large', text.hugeWorkbook);
}

async function parseWorkbook(bytes: Buffer): Promise<{ sheet: string; data: unknown[][] }[]> {
  checkUnpackedSize(bytes);
  const worker = new Worker(readInThread, {
    eval: true,
    execArgv: [],
    workerData: { bytes, parser: createRequire(import.meta.url).resolve('read-excel-file/node') },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    return (await once(worker, 'message', { signal: AbortSignal.timeout(MAX_READING_MS) }))[0];
  } finally {
    await worker.terminate();
  }
}

const cellText = (value: unknown): string =>
  value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '');

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await parseWorkbook(bytes).catch((error) => {
    throw error instanceof Refusal ? error : new Refusal('invalid', text.unreadable);
  });
  return sheets.map(({ sheet: name, data }) => {
    const rows: Row[] = [];
    for (const [index, values] of data.entries()) addRow(rows, index + 1, values.map(cellText));
    return { name, rows };
  });
}
