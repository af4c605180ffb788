import { i18n } from "@/constants/i18n";
import { PALETTES } from "@/constants/palette";

// Marks text as HTML that must not be escaped again.
class Markup {
  constructor(html) {
    this.html = html;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

// Template tag that escapes every interpolated value, except results of this tag.
export function createMarkup(strings, ...values) {
  return new Markup(strings.map((part, index) => part + serializeValue(values[index])).join(""));
}

const { text, textMuted, accent, divider, recessed } = PALETTES.light;

const STYLE_SHEET = createMarkup`
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { margin: 0; color: ${text}; font: 13px/1.45 -apple-system, Helvetica, Arial, sans-serif; }
  header { display: flex; gap: 24px; justify-content: space-between; align-items: flex-end;
    padding-bottom: 14px; border-bottom: 2px solid ${accent}; }
  header img { flex: none; max-width: 180px; max-height: 130px; border-radius: 8px; }
  h1 { margin: 2px 0; font-size: 26px; line-height: 1.2; }
  h2 { margin: 24px 0 6px; font-size: 15px; break-after: avoid; }
  h1, h2, p, td { overflow-wrap: anywhere; }
  p { margin: 4px 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 6px 8px; border-bottom: 1px solid ${divider}; text-align: left; vertical-align: top; }
  th { color: ${textMuted}; font-weight: 500; }
  thead th { background: ${recessed}; font-size: 11px; }
  tr, figure { break-inside: avoid; }
  figure { margin: 24px 0 0; }
  figure img { display: block; max-width: 100%; max-height: 800px; border: 1px solid ${divider}; }
  .gallery img { max-width: 48%; max-height: 300px; margin: 0 8px 8px 0; border-radius: 8px; }
  .overline { color: ${accent}; font-size: 11px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; }
  .muted { color: ${textMuted}; font-weight: 400; }
  .amount { text-align: right; font-variant-numeric: tabular-nums; }
  .total td { font-weight: 700; border-bottom: 0; }
  .multiline { white-space: pre-wrap; }
`;

// Returns a complete HTML document. Its content security policy blocks scripts and network requests.
export function createReportDocument({ overline, title, preparedOn, headerImage, body }) {
  return createMarkup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>
        <header>
          <div>
            <div class="overline">${overline}</div>
            <h1>${title}</h1>
            <div class="muted">${i18n.t("reports.preparedOn", { date: preparedOn })}</div>
          </div>
          ${headerImage}
        </header>
        ${body}
      </body>
    </html>`.html;
}
