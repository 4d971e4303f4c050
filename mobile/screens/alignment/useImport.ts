import {
  confirmSystem,
  listCoordinateSystems,
  placeGridLine,
  type CoordinateSystem,
  type FileAlignment,
  type GridLine,
  type RankedSystem,
  type StatedSystem,
  type StationUnit,
} from "@tackline/rules";
import { useState } from "react";
import { useAppDispatch } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { findLandmarks, pickAlignmentFile, type OpenedFile } from "../../store/alignmentSlice";
import type { Line } from "./line";

export interface AlignmentQuestion {
  asks: "alignment";
  file: OpenedFile;
}

export interface SystemQuestion {
  asks: "system";
  name: string;
  line: GridLine;
  statedSystem: StatedSystem | null;
  systems: RankedSystem[];
}

type Question = AlignmentQuestion | SystemQuestion;

export interface Importer {
  /** What the foreman must say before the line can be shown. */
  question: Question | undefined;
  failure: unknown;
  isBusy: boolean;
  start(): void;
  chooseAlignment(question: AlignmentQuestion, alignment: FileAlignment): void;
  chooseSystem(question: SystemQuestion, system: RankedSystem): void;
  stepBack(): void;
  cancel(): void;
  dismissFailure(): void;
}

/** Takes a file through the questions that it raises. Nothing changes until `onImported`. */
export function useImport(
  projectId: string,
  unit: StationUnit,
  onImported: (line: Line) => void,
): Importer {
  const dispatch = useAppDispatch();
  const [questions, setQuestions] = useState<Question[]>([]);
  const [failure, setFailure] = useState<unknown>(null);
  const { isBusy, run } = useTask(setFailure);

  function ask(question: Question): void {
    setQuestions((earlier) => [...earlier, question]);
  }

  function finish(line: Line): void {
    setQuestions([]);
    onImported(line);
  }

  async function place(name: string, line: GridLine, system: CoordinateSystem): Promise<void> {
    finish({ ...(await placeGridLine(line, system.epsg)), name, system: system.name });
  }

  async function read({ statedSystem }: OpenedFile, alignment: FileAlignment): Promise<void> {
    const { name } = alignment;
    const line = alignment.read(unit);
    if (line.kind !== "grid") return finish({ ...line, name });

    const stated = statedSystem?.epsg && (await confirmSystem(line, statedSystem.epsg));
    if (stated) return place(name, line, stated);

    const systems = await listCoordinateSystems(line, await dispatch(findLandmarks(projectId)));
    ask({ asks: "system", name, line, statedSystem, systems });
  }

  async function open(): Promise<void> {
    const file = await dispatch(pickAlignmentFile());
    if (!file) return;
    const [first, second] = file.alignments;
    if (first && !second) await read(file, first);
    else ask({ asks: "alignment", file });
  }

  return {
    question: questions.at(-1),
    failure,
    isBusy,
    start: () => run(open),
    chooseAlignment: ({ file }, alignment) => run(() => read(file, alignment)),
    chooseSystem: ({ name, line }, system) => run(() => place(name, line, system)),
    stepBack: () => setQuestions(questions.slice(0, -1)),
    cancel: () => setQuestions([]),
    dismissFailure: () => setFailure(null),
  };
}
