import {
  withStanding,
  type Project,
  type Result,
  type ReviewedTest,
  type Stationing,
  type UnitSystem,
} from "@tackline/rules";
import type { Fact } from "../../types/fact";
import { t } from "../i18n";
import { outcomeLabel } from "../labels/pinLabels";
import { referenceLabel, retestOfLabel } from "../labels/testLabels";
import type { ShiftWork } from "../reportService";

export interface DailyReport extends ShiftWork {
  companyName: string;
  project: Project;
  day: string;
  madeAt: number;
  /** Display names by user id. */
  names: Record<string, string>;
  stationing: Stationing | null;
  units: UnitSystem;
}

// File systems allow a name 255 bytes, and a character can take four.
const LONGEST_NUMBER = 40;

export function reportFileName({ project, day }: DailyReport, extension: string): string {
  const safeNumber = project.number.replace(/[\s/\\:*?"<>|%#[\]{}^`]+/g, "-");
  const number = [...safeNumber].slice(0, LONGEST_NUMBER).join("");
  return `${t("report.fileName", { number, day })}.${extension}`;
}

export function resultLabel({ pin }: ReviewedTest): string {
  return outcomeLabel(pin) ?? t("result.awaitingLab");
}

export function remarksOn(entry: ReviewedTest, names: Record<string, string>): string {
  const retest = entry.retests.at(-1);
  const remarks = [
    retestOfLabel(entry, names),
    retest && t("retest.by", { name: referenceLabel(retest, entry.pin, names) }),
    entry.isOpenFailure && t("retest.stillOpen"),
  ];
  return remarks.filter(Boolean).join(", ");
}

export function tallyFacts({ tests, openFailures, awaitingLab }: ShiftWork): Fact[] {
  function withResult(result: Result): ReviewedTest[] {
    return tests.filter(
      ({ test, standing }) => standing !== "rollingCheck" && test.result === result,
    );
  }
  const tallies: [string, ReviewedTest[]][] = [
    [t("tests.title"), tests],
    [t("report.rollingChecks"), withStanding(tests, "rollingCheck")],
    [t("report.passed"), withResult("pass")],
    [t("report.failed"), withResult("fail")],
    [t("report.openFailures"), openFailures],
    [t("report.awaitingLab"), awaitingLab],
  ];
  return tallies.map(([label, counted]) => ({ label, value: String(counted.length) }));
}
