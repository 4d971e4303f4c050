import type { StationUnit } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "../../components/AppDialog";
import { errorLabel } from "../../services/labels/errorLabels";
import { AlignmentChooser } from "./AlignmentChooser";
import { SystemChooser } from "./SystemChooser";
import type { Importer } from "./useImport";

/** What an import has to ask or to report, if anything. */
export function ImportSteps({
  importer,
  unit,
}: {
  importer: Importer;
  unit: StationUnit;
}): ReactNode {
  const { t } = useTranslation();
  const { question, failure, isBusy } = importer;
  return (
    <>
      {question?.asks === "alignment" && (
        <AlignmentChooser
          file={question.file}
          unit={unit}
          isBusy={isBusy}
          onChoose={(alignment) => importer.chooseAlignment(question, alignment)}
        />
      )}
      {question?.asks === "system" && (
        <SystemChooser
          question={question}
          isBusy={isBusy}
          onChoose={(system) => importer.chooseSystem(question, system)}
        />
      )}
      {failure !== null && (
        <AppDialog
          title={t("alignment.refused")}
          text={errorLabel(failure)}
          dismissLabel={t("common.close")}
          onDismiss={importer.dismissFailure}
        />
      )}
    </>
  );
}
