import type { Pin } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { PinRow } from "../../components/PinRow";
import { Section } from "../../components/Section";
import { useLoad } from "../../hooks/useLoad";
import { useOpenPinForm } from "../../hooks/useOpenPinForm";
import { useStationing } from "../../hooks/useStationing";
import { useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { selectIsProjectOpen, selectNames } from "../../store/directorySlice";
import { loadReview, selectReview } from "../../store/qualitySlice";

interface Props {
  pin: Pin;
  onOpenPin(pinId: string): void;
}

/** Whether a failure is open, the way to retest it, and the other tests of its place. */
export function RetestLinks({ pin, onOpenPin }: Props): ReactNode {
  const { id, projectId, type, lat, lon } = pin;
  const { t } = useTranslation();
  const review = useAppSelector((state) => selectReview(state, id));
  const isProjectOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const names = useAppSelector(selectNames);
  const stationing = useStationing(projectId);
  const { openNew } = useOpenPinForm();
  const task = useTask();
  useLoad(loadReview, id, ["pin"]);

  function handleRetest(): Promise<void> {
    return task.run(() => openNew(projectId, type, { lat, lon }, pin));
  }

  function rowOf(other: Pin): ReactNode {
    return (
      <PinRow
        key={other.id}
        pin={other}
        stationing={stationing}
        author={names[other.createdBy]}
        onPress={() => onOpenPin(other.id)}
      />
    );
  }

  if (!review) return null;
  const isClosed =
    review.standing === "replaced" && review.test.result === "fail" && !review.isOpenFailure;
  return (
    <>
      {review.isOpenFailure && (
        <Notice
          isError
          text={t("retest.open")}
          action={isProjectOpen ? { label: t("retest.action"), onPress: handleRetest } : undefined}
        />
      )}
      {isClosed && <Notice icon="check-circle-outline" text={t("retest.closed")} />}
      <Section title={t("retest.earlier")}>{review.earlier.map(rowOf)}</Section>
      <Section title={t("retest.later")}>{review.retests.map(rowOf)}</Section>
    </>
  );
}
