import { hasMixChanged, testAreas } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { AppDialog } from "../../components/AppDialog";
import { Choices } from "../../components/Choices";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { OptionRow } from "../../components/OptionRow";
import { Section } from "../../components/Section";
import { mixDetail } from "../../services/labels/testLabels";
import { NO_MIX } from "../../services/testEntries";
import type { TestForm } from "./useTestForm";

interface Props {
  form: Pick<TestForm<never, unknown>, "test" | "mixes" | "units" | "setText">;
}

/** The mix and the area, which together set what a test is judged by. */
export function MixFields({ form: { test, mixes, units, setText } }: Props): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const chosenId = test.mixId ?? NO_MIX;
  const chosen = mixes.find(({ id }) => id === chosenId);
  const isOutdated = chosen && hasMixChanged(test, chosen, test.area ?? "mat");

  function handleOpen(): void {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function handleChoose(id: string): void {
    if (id !== chosenId) setText("mixChoice", id);
    setChoosing(false);
  }

  return (
    <>
      <ListRow
        asCard
        overline={t("mix.title")}
        title={test.mixName || t("mix.none")}
        accessibilityHint={t("mix.choose")}
        end={<Icon name="menu-down" />}
        onPress={handleOpen}
      />
      {isOutdated && (
        <Notice
          text={t("mix.changed")}
          action={{ label: t("mix.useCurrent"), onPress: () => setText("mixChoice", chosenId) }}
        />
      )}
      <Choices
        label={t("test.areaLabel")}
        options={testAreas}
        labelOf={(area) => t(`test.area.${area}`)}
        value={test.area}
        onChange={(area) => setText("area", area)}
      />
      {isChoosing && (
        <AppDialog title={t("mix.choose")} onDismiss={() => setChoosing(false)}>
          <Section>
            {mixes.map((mix) => (
              <OptionRow
                key={mix.id}
                title={mix.name}
                detail={mixDetail(mix, units)}
                isChosen={mix.id === chosenId}
                onPress={() => handleChoose(mix.id)}
              />
            ))}
            <OptionRow
              title={t("mix.none")}
              detail={t("mix.noneDetail")}
              isChosen={chosenId === NO_MIX}
              onPress={() => handleChoose(NO_MIX)}
            />
          </Section>
        </AppDialog>
      )}
    </>
  );
}
