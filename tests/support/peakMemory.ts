import { readFileSync } from 'node:fs';

/** Linux's high-water mark of resident memory, which no sampling interval can miss. */
export function readPeakMemoryMb(pid) {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  return Math.ceil(Number(/VmHWM:\s+(\d+) kB/.exec(status)?.[1]) / 1024);
}
