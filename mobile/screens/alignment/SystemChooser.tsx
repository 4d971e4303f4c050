import { searchSystems, type RankedSystem } from "@tackline/rules";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { ActionButton } from "../../components/ActionButton";
import { EmptyState } from "../../components/EmptyState";
import { ListPage } from "../../components/ListPage";
import { ListRow } from "../../components/ListRow";
import { TextField } from "../../components/TextField";
import { dotted } from "../../services/labels/numberLabels";
import { ChoiceRow } from "./ChoiceRow";
import { fitLabel, whyAskedLabel } from "./labels";
import type { SystemQuestion } from "./useImport";

interface Props {
  question: SystemQuestion;
  isBusy: boolean;
  onChoose(system: RankedSystem): void;
}

export function SystemChooser({ question, isBusy, onChoose }: Props): ReactNode {
  const { name, line, statedSystem, systems } = question;
  const { t } = useTranslation();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const [search, setSearch] = useState("");
  const [chosen, setChosen] = useState<RankedSystem>();
  const matches = useMemo(() => searchSystems(systems, search), [systems, search]);

  function handleSearch(text: string): void {
    setSearch(text);
    setChosen(undefined);
  }

  function handlePress(system: RankedSystem): void {
    Keyboard.dismiss();
    setChosen(system);
  }

  return (
    <ListPage
      items={matches}
      keyOf={({ epsg }) => String(epsg)}
      header={
        <>
          {/* On a small phone the matches need its room above the keyboard. */}
          {!isTyping && (
            <ListRow asCard icon="road-variant" title={name} detail={whyAskedLabel(statedSystem)} />
          )}
          <TextField
            label={t("coordinateSystem.title")}
            placeholder={t("coordinateSystem.placeholder")}
            autoCorrect={false}
            value={search}
            onChangeText={handleSearch}
            onSubmitEditing={Keyboard.dismiss}
          />
        </>
      }
      renderItem={(system) => (
        <ChoiceRow
          title={system.name}
          detail={dotted(
            fitLabel(system, line.unit),
            t("coordinateSystem.code", { code: system.epsg }),
          )}
          isChosen={system === chosen}
          onPress={() => handlePress(system)}
        />
      )}
      empty={
        <EmptyState
          icon="map-search-outline"
          text={t(search ? "coordinateSystem.noMatch" : "coordinateSystem.noneFits")}
        />
      }
      footer={
        <ActionButton
          label={t("coordinateSystem.show")}
          disabled={!chosen}
          isBusy={isBusy}
          onPress={() => chosen && onChoose(chosen)}
        />
      }
    />
  );
}
