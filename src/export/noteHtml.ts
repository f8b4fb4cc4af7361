import { createDateFormatter } from '../i18n/format';
import type { NoteContent } from '../library/types';

// The renderer's web view would otherwise run scripts and load remote content.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const STYLE_SHEET = `
body { margin: 0; background: white; color: black; font: 11pt/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0 0 4pt; font-size: 20pt; line-height: 1.25; }
header { margin-bottom: 16pt; padding-bottom: 10pt; border-bottom: 1px solid lightgray; }
time { color: dimgray; font-size: 10pt; }
p { margin: 0; white-space: pre-wrap; }
`;

// A literal "#" ends the document in Android web views that load it as a data URL.
const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '#': '&num;',
};
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

const formatLongDate = createDateFormatter({
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

function escapeHtml(text: string): string {
  return text.replace(/[&<>"#]/g, match => HTML_ENTITIES[match] ?? match);
}

/** Each line is its own element, so that it takes its direction from its own text. */
function createLineHtml(line: string): string {
  return line === '' ? '<br>' : `<p dir="auto">${escapeHtml(line)}</p>`;
}

/** Returns the document that is printed for a PDF export. */
export function createNoteHtml(content: NoteContent): string {
  const title = escapeHtml(content.title);
  return `<!DOCTYPE html>
<html lang="${escapeHtml(content.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${title}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header dir="auto">
<h1>${title}</h1>
<time dir="auto">${formatLongDate(content.createdAt)}</time>
</header>
${content.body.split(LINE_BREAK).map(createLineHtml).join('')}
</body>
</html>`;
}
