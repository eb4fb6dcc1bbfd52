import {lightColors as colors} from 'theme/colors';
import {PRINT_PALETTE} from 'theme/drawingPalettes';

const MUTED = PRINT_PALETTE.muted;

// iOS takes its margin from the renderer's options, and Android from this rule.
export const PAGE_MARGIN_STYLE = '@page {size: A4; margin: 36pt}';

// Blocks, tables and floats only: WebKit breaks pages badly inside flex and grid.
// An opening that is longer than a page still breaks, between its .unbroken blocks.
export const REPORT_STYLES = `
* {box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact}
html {-webkit-text-size-adjust: 100%}
body {
  margin: 0 1px; color: ${colors.text}; word-wrap: break-word;
  font: 11.5px/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
}
h1 {margin: 0; font-size: 27px; line-height: 1.15; letter-spacing: -0.3px}
h2 {margin: 0; padding: 22px 0 6px; font-size: 15px}
h3 {display: inline; margin: 0 6px 0 0; font-size: 19px; line-height: 1.2}
p {margin: 0}
table {width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit}
th, td {padding: 0; text-align: left; vertical-align: top}
tr, td, .unbroken, .opening {page-break-inside: avoid}
.block {padding-top: 10px}
.strong {font-weight: 600}
.muted, .detail, .lead, .caption, .unit {color: ${MUTED}}
.detail, .caption {font-size: 10px}
.lead {padding-bottom: 6px}
.number {text-align: right}
.size {font-size: 13px; font-weight: 700; white-space: nowrap}
.unit {font-size: 10px; font-weight: 400}
.no-size {font-weight: 600; font-style: italic}
.name {margin-right: 6px}

.icon {
  width: 11px; height: 11px; vertical-align: -1px; fill: none; stroke: currentColor;
  stroke-width: 2.6; stroke-linecap: round; stroke-linejoin: round;
}
.badge, .tag {
  display: inline-block; padding: 0 7px; border: 1px solid transparent; border-radius: 9px;
  font-size: 10px; font-weight: 700; line-height: 14px; letter-spacing: 0; white-space: nowrap;
}
.tag {border-color: ${colors.infoText}; color: ${colors.infoText}; vertical-align: 1px}
h1 .tag {vertical-align: middle}
.success {color: ${colors.successText}; background: ${colors.successTint}}
.warning {color: ${colors.warningText}; background: ${colors.warningTint}; border: 1px solid ${colors.warningLine}}
.error {color: ${colors.errorText}; background: ${colors.errorTint}; border: 1px solid}
.notice {margin-top: 6px; padding: 6px 10px 6px 30px; border-radius: 8px}
.notice div {color: ${colors.text}}
.notice .icon {float: left; width: 14px; height: 14px; margin: 1px 0 0 -21px}

.title, .heading {border-bottom: 2px solid ${colors.text}}
.title td {padding-bottom: 14px; vertical-align: bottom}
.eyebrow {padding-bottom: 2px; color: ${colors.accentText}; font-size: 12px; font-weight: 700}
.company {width: 24%; text-align: right}
.company.wide {width: 38%; padding-left: 16px}
.company .strong {font-size: 13px}
.mark {width: 46px; height: 46px; vertical-align: bottom}
.logo {max-width: 160px; max-height: 54px; margin-bottom: 4px; vertical-align: bottom}
.facts td {padding: 12px 10px 8px 0}
.totals {margin-top: 8px; border-collapse: separate; border-spacing: 0}
.totals .gap {width: 8px}
.totals .tile {padding: 10px 13px; border-radius: 9px; background: ${colors.background}}
.totals .tile:last-child {width: 37%}
.total {font-size: 20px; font-weight: 700; line-height: 1.3; white-space: nowrap}
.empty, .no-drawing {border: 1px dashed ${colors.borderStrong}; border-radius: 9px; text-align: center}
.empty {margin-top: 24px; padding: 56px 16px; font-size: 15px; font-weight: 700}
.no-drawing {padding: 68px 24px; color: ${MUTED}}

.data th, .data td {padding: 7px 6px; vertical-align: baseline}
.data th {border-bottom: 1px solid ${colors.text}; color: ${MUTED}; font-size: 10px; font-weight: 600; vertical-align: bottom}
.data td {border-bottom: 1px solid ${colors.border}}
.data th:first-child, .data td:first-child {padding-left: 0}
.data th:last-child, .data td:last-child {padding-right: 0}
.data .check {padding-left: 16px}
.label {width: 8%}
.long-labels .label {width: 16%}
.compact th, .compact td {padding: 4.5px 4px}
.compact, .notice {font-size: 11px}
.legend td {padding: 4px 4px 0; font-size: 10px; text-align: center}

.opening {margin-top: 28px}
.heading td {padding-bottom: 6px; vertical-align: baseline}
.heading .number {width: 46%}
.heading .size {margin-left: 4px; font-size: 20px; line-height: 1.2}
.heading .unit, .heading .no-size {font-size: 12px}
.columns > tbody > tr > td {padding-top: 8px}
.columns .drawing {width: 44%; padding-right: 14px}
.drawing svg {display: block; max-width: 100%}
.operation {padding-top: 2px; font-weight: 600; text-align: center}

.photos:after {content: ''; display: block; clear: both}
.figure {float: left}
.photo {position: relative}
.photo img {display: block; width: 100%; border-radius: 6px}
.photo svg {position: absolute; top: 0; left: 0; width: 100%; height: 100%}
.caption {padding: 3px 10px 0 0}
`;
