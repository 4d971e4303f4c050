import { roles, type Role } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow } from "../../components/OptionRow";
import { Section } from "../../components/Section";

export function RoleChoice({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange(role: Role): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("admin.role")}>
      {roles.map((role) => (
        <OptionRow
          key={role}
          title={t(`role.${role}`)}
          detail={t(`admin.roleMay.${role}`)}
          isChosen={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Section>
  );
}
