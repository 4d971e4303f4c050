import { addEquation, removeEquation, type Stationing, type Vertex } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { EquationDialog } from "./EquationDialog";
import { equationLabel } from "./labels";

interface Props {
  vertices: Vertex[];
  stationing: Stationing;
  onChange(vertices: Vertex[]): void;
}

/** The line's station equations, to remove and to add to. */
export function Equations({ vertices, stationing, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const labels = stationing.equations.map((equation) => equationLabel(equation, stationing.unit));
  return (
    <>
      <Section title={t("equation.title")}>
        {labels.map((equation, index) => (
          <ListRow
            key={index}
            icon="equal"
            title={equation}
            end={
              <IconButton
                icon="delete-outline"
                colour="fail"
                label={t("equation.remove", { equation })}
                onPress={() => onChange(removeEquation(vertices, index))}
              />
            }
          />
        ))}
      </Section>
      <ActionButton
        outlined
        icon="plus"
        label={t("equation.add")}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <EquationDialog
          stationing={stationing}
          onAdd={(region, equation) => onChange(addEquation(vertices, region, equation))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
