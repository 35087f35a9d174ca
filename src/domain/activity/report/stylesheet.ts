/**
 * Uses only greys and no backgrounds, so that any printer gives the same page. Android takes its
 * margins from the `@page` rule alone.
 */
export const STYLESHEET = `
    @page { size: A4; margin: 40pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
        padding: 0 1pt;
        color: #0a0a0a;
        font: 10pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
        font-variant-numeric: tabular-nums;
    }
    @media screen {
        body { max-width: 595pt; margin: auto; padding: 40pt; }
    }

    header { display: flex; align-items: center; justify-content: space-between; }
    header p { text-align: right; }
    h1 { font-size: 22pt; font-weight: 800; letter-spacing: -0.5pt; }
    h2 { margin-bottom: 2pt; font-size: 13pt; font-weight: 800; }
    h2, h2 + p { break-after: avoid; }
    section { margin-top: 16pt; }
    p, small { color: #474747; }
    strong { color: #0a0a0a; }
    small { display: block; font-size: 9pt; font-weight: 400; }

    .totals {
        display: flex;
        margin-bottom: 10pt;
        padding: 10pt 0;
        border: 1pt solid #0a0a0a;
        border-radius: 12pt;
        list-style: none;
    }
    .totals li { flex: 1; text-align: center; }
    .totals li + li { border-left: 0.5pt solid #a3a3a3; }
    .totals strong { display: block; font-size: 20pt; font-weight: 800; line-height: 1.15; }

    table { width: 100%; margin-top: 4pt; border-spacing: 0; table-layout: fixed; }
    tr { break-inside: avoid; }
    th, td {
        padding: 4pt 0;
        border-bottom: 0.5pt solid #a3a3a3;
        text-align: start;
        vertical-align: top;
    }
    thead th { border-bottom: 1pt solid #0a0a0a; font-size: 9pt; }
    th:first-child { width: 28%; }

    .notes { break-inside: avoid; }
    .notes td { white-space: pre-wrap; overflow-wrap: break-word; }

    .weeks th:first-child, figcaption { width: 14%; }
    .weeks th + th, .weeks td { text-align: center; }
    figure { display: flex; align-items: flex-end; margin-top: 6pt; }
    figcaption { color: #474747; font-size: 9pt; }
    svg { width: 86%; }
    svg rect { fill: #595959; }
    svg text { font-size: 13px; font-weight: 700; text-anchor: middle; }
`;
