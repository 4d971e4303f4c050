import uk from "../locales/uk.json";
import { codeEmail, failedTestEmail } from "./emails";

test("a code is emailed in its reader's language", () => {
  expect(codeEmail({ language: "uk" }, "123456").subject).toBe(
    uk.code.subject.replace("{{code}}", "123456"),
  );
});

test("a failed test's figure is written as its reader writes numbers", () => {
  const alert = {
    name: "15",
    pinType: "gauge",
    compactionPct: 89,
    station: 1510,
    stationUnit: "ft",
  };

  const { subject } = failedTestEmail({ alert, recipient: { language: "fr" }, project: {} });

  expect(subject).toContain("89,0");
});
