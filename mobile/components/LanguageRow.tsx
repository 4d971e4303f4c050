import { languages, type Language } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "./AppDialog";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { OptionRow } from "./OptionRow";
import { Section } from "./Section";

interface Props {
  value: string | undefined;
  onChange(language: Language): void;
}

// Each in its own words, so that anyone can find theirs from any other.
const NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  ht: "Kreyòl ayisyen",
  pl: "Polski",
  pt: "Português",
  uk: "Українська",
};

export function LanguageRow({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);

  function handleChoose(language: Language): void {
    setChoosing(false);
    onChange(language);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t("settings.language")}
        detail={NAMES[value as Language]}
        end={<Icon name="chevron-right" colour="muted" />}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <AppDialog title={t("settings.language")} onDismiss={() => setChoosing(false)}>
          <Section>
            {languages.map((language) => (
              <OptionRow
                key={language}
                title={NAMES[language]}
                isChosen={language === value}
                onPress={() => handleChoose(language)}
              />
            ))}
          </Section>
        </AppDialog>
      )}
    </>
  );
}
