import escapeHtml from 'escape-html';

/** The height of a page that the rows may fill, in typographic points, on both A4 and Letter. */
const PAGE_POINTS = 600;

/** A day as a page to print. Its type shrinks until the day fits. */
export function daySheet(title: string, rows: string[][]): string {
  const size = Math.min(11, PAGE_POINTS / (Math.max(rows.length, 1) * 2));
  const table = rows
    .map((cells) => `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`)
    .join('');
  return `<!doctype html><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>
    body { font: ${size}pt/1.2 system-ui, sans-serif; margin: 0 } h1 { font-size: 15pt }
    table { width: 100%; border-collapse: collapse; table-layout: fixed }
    td { padding: .3em .5em .3em 0; border-top: .5pt solid #999; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
    td:first-child { width: 6.5em; font-weight: 600 } td:nth-child(2) { width: 26% }
  </style><h1>${escapeHtml(title)}</h1><table>${table}</table>`;
}
