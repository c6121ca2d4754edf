import type { Problem } from './problem';

export interface LeftOut extends Problem {
  family: string;
  folder: string;
  check: string;
}

/** The content of report.json. */
export interface CatalogReport {
  published: number;
  styles: number;
  leftOut: LeftOut[];
  /** Shelves' lead picks that the sources lack. */
  missingPicks: { shelf: string; family: string }[];
  warnings: string[];
}

export interface BuildReport extends CatalogReport {
  /** How many families this build had to make anew. */
  rebuilt: number;
}

export function leftOut(family: { name: string; folder: string }, check: string, problem: Problem): LeftOut {
  return {
    family: family.name,
    folder: family.folder,
    check,
    reason: problem.reason,
    remedy: problem.remedy,
  };
}

export function describeLeftOut({ family, folder, reason, remedy }: LeftOut): string {
  // Names come from font files, and must not steer the terminal.
  return `${family} (${folder}): ${reason} ${remedy}`.replace(/\p{Cc}/gu, ' ');
}

const count = (amount: number, one: string, many: string): string =>
  `${amount.toLocaleString('en')} ${amount === 1 ? one : many}`;

export function summarize(report: BuildReport): string {
  const families = (amount: number): string => count(amount, 'family', 'families');
  const omissions = report.leftOut.map((entry) => `  ${describeLeftOut(entry)}`);
  return [
    ...(omissions.length > 0 ? [`Left out ${families(omissions.length)}:`, ...omissions] : []),
    ...report.warnings.map((warning) => `Warning: ${warning}`),
    `Published ${families(report.published)} with ${count(report.styles, 'style', 'styles')} (${report.rebuilt.toLocaleString('en')} rebuilt).`,
  ].join('\n');
}
