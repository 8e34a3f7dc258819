import { execFileSync } from 'node:child_process';
import { appendFileSync, writeFileSync } from 'node:fs';

// Node does not report a child's CPU time, so Bash's `time` prints it.
const INK_COV_COMMAND =
  '{ time gs -q -r72 -sDEVICE=ink_cov -o - "$PAGE_PATH"; } 2>&1';

/** Writes a PostScript page that holds the uncompressed `rgbPixels`, one per point. */
export function writeImagePage(pagePath, { size, rgbPixels }) {
  const dimensions = `${size.widthPx} ${size.heightPx}`;
  writeFileSync(
    pagePath,
    `%!PS
<< /PageSize [${dimensions}] >> setpagedevice
${dimensions} 8 [1 0 0 -1 0 ${size.heightPx}] currentfile false 3 colorimage
`,
  );
  appendFileSync(pagePath, rgbPixels);
  appendFileSync(pagePath, '\nshowpage\n');
}

/**
 * Runs ink_cov on the page at `pagePath`. Returns `inkPcts`, its C, M, Y and K
 * percentages, and `cpuMs`, the CPU time of the process.
 */
export function runInkCov(pagePath) {
  const output = execFileSync('bash', ['-c', INK_COV_COMMAND], {
    encoding: 'utf8',
    env: {
      ...process.env,
      LC_ALL: 'C',
      PAGE_PATH: pagePath,
      TIMEFORMAT: '%3U %3S',
    },
  });
  const [inkPcts, [userSeconds, systemSeconds]] = output
    .split('\n')
    .map(line => line.trim().split(/\s+/, 4).map(Number));
  return { inkPcts, cpuMs: (userSeconds + systemSeconds) * 1000 };
}
