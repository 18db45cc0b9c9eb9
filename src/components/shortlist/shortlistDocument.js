import { getLatestCutoff } from '../../domain/cutoffs';
import { THEMES } from '../../styles/theme';
import { STATUS_TONES } from '../admission/LikelihoodTag';

const { colors } = THEMES.light;

const STYLE_SHEET = `
  @page { size: A4; margin: 13mm; }
  body { margin: 0; font: 13px/1.45 -apple-system, Roboto, sans-serif; color: ${colors.text};
    -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  header { padding: 24px 28px; border-radius: 20px; color: ${colors.onHeader};
    background: linear-gradient(${colors.headerStart}, ${colors.headerEnd}); }
  h1 { margin: 0; font-size: 26px; color: ${colors.accent}; }
  p { margin: 4px 0 0; }
  table { width: 100%; margin: 16px 0; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 10px 8px; text-align: left; border-bottom: 1px solid ${colors.divider}; }
  th, small, footer { font-size: 11px; color: ${colors.muted}; }
  small { display: block; }
  .figure { text-align: right; white-space: nowrap; }
  .tag { padding: 4px 10px; border-radius: 12px; font-size: 11px; font-weight: bold; }
  .warning { margin-top: 16px; padding: 12px 16px; border-radius: 14px;
    background: ${colors.warningSurface}; }`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderAssessmentCells(assessment, { t, formatNumber }) {
  if (!assessment) return '<td class="figure">–</td><td></td>';
  const { points, status } = assessment;
  const tone = STATUS_TONES[status];
  const tagStyle = `color: ${colors[tone]}; background: ${colors[`${tone}Surface`]}`;
  return `
    <td class="figure"><b>${points === null ? '–' : formatNumber(points)}</b></td>
    <td class="figure"><span class="tag" style="${tagStyle}">${t(`admission.status.${status}`)}</span></td>`;
}

function renderProgrammeCells(programme, { formatNumber, getProgrammeName, describeProvider }) {
  const cutoff = getLatestCutoff(programme);
  const code = programme.type === 'department' ? `${programme.externalId} · ` : '';
  return `
    <td>
      <b>${escapeHtml(getProgrammeName(programme))}</b>
      <small>${escapeHtml(code + describeProvider(programme))}</small>
      <small>${escapeHtml(programme.admissionNote ?? '')}</small>
    </td>
    <td class="figure">${cutoff ? `<b>${formatNumber(cutoff.score)}</b><small>${cutoff.year}</small>` : '–'}</td>`;
}

/** Returns the HTML that is printed as the shortlist's PDF. */
export function renderShortlistDocument(
  { displayName, programmes, assessments, grades, lacksLikelyChoice },
  locale,
) {
  const { t, language, formatDate, formatGrade } = locale;
  const hasGrades = assessments.size > 0;
  const gradeTexts = grades.map(
    ([subject, grade]) => `${t(`subjects.${subject}`)} <b>${formatGrade(grade)}</b>`,
  );
  const rows = programmes.map(
    (programme, index) => `
      <tr>
        <td><b>${index + 1}</b></td>
        ${renderProgrammeCells(programme, locale)}
        ${hasGrades ? renderAssessmentCells(assessments.get(programme.id), locale) : ''}
      </tr>`,
  );
  const figureHeaders = [
    t('shortlist.pdf.cutoff'),
    ...(hasGrades ? [t('shortlist.pdf.points'), t('admission.likelihood')] : []),
  ];

  return `<!doctype html>
    <html lang="${language}">
      <head><meta charset="utf-8"><title>${t('shortlist.title')}</title><style>${STYLE_SHEET}</style></head>
      <body>
        <header>
          <h1>${t('shortlist.title')}</h1>
          <p>${escapeHtml(displayName)} · ${formatDate(Date.now())} · ${t('common.appName')}</p>
          <p>${gradeTexts.join(' · ')}</p>
        </header>
        ${lacksLikelyChoice ? `<p class="warning">${t('shortlist.noLikelyTitle')}</p>` : ''}
        <table>
          <thead>
            <tr>
              <th>#</th><th>${t('shortlist.pdf.programme')}</th>
              ${figureHeaders.map((header) => `<th class="figure">${header}</th>`).join('')}
            </tr>
          </thead>
          <tbody>${rows.join('')}</tbody>
        </table>
        <footer>${t('shortlist.pdf.footer')} ${t('admission.method.disclaimer')}</footer>
      </body>
    </html>`;
}
