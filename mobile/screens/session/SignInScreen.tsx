import {
  CODE_LENGTH,
  codeRequest,
  codeSignIn,
  passwordSignIn,
  type CodeSignIn,
  type PasswordSignIn,
} from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type * as z from "zod";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { FormField } from "../../components/FormField";
import { LanguageRow } from "../../components/LanguageRow";
import { Mark } from "../../components/Mark";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { commonStyles } from "../../constants/styles";
import { palette, space } from "../../constants/theme";
import { useEntryForm } from "../../hooks/useEntryForm";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { TEXT } from "../../services/formFields";
import { errorLabel } from "../../services/labels/errorLabels";
import { requestCode, selectSignOutReason, signIn } from "../../store/sessionSlice";
import { changeLanguage } from "../../store/settingsSlice";

type Step = "email" | "code" | "password";
type Entries = { email: string } | CodeSignIn | PasswordSignIn;

const SCHEMAS: Record<Step, z.ZodType<Entries>> = {
  email: codeRequest,
  code: codeSignIn,
  password: passwordSignIn,
};
const FIELDS = { email: TEXT, code: TEXT, password: TEXT };

export function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const reason = useAppSelector(selectSignOutReason);
  const [step, setStep] = useState<Step>("email");
  const [failure, setFailure] = useState<unknown>(null);
  const form = useEntryForm({ schema: SCHEMAS[step], fields: FIELDS });
  const task = useTask(setFailure);

  function handleStep(next: Step): void {
    setFailure(null);
    form.setText("code", "");
    setStep(next);
  }

  async function send(entries: Entries): Promise<void> {
    setFailure(null);
    if ("code" in entries || "password" in entries) return dispatch(signIn(entries));
    await dispatch(requestCode(entries.email));
    setStep("code");
  }

  function handleSubmit(): Promise<void> {
    return task.run(() => form.submit(send));
  }

  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.screen}>
      <Page
        footer={
          <ActionButton
            label={step === "email" ? t("signIn.sendCode") : t("signIn.signIn")}
            isBusy={task.isBusy}
            onPress={handleSubmit}
          />
        }
      >
        <View style={styles.brand}>
          <Mark size={72} />
          <AppText role="heading" size="display">
            {t("app.name")}
          </AppText>
          <AppText colour="muted" style={commonStyles.centredText}>
            {t("signIn.intro")}
          </AppText>
        </View>
        {failure !== null && <Notice isError text={errorLabel(failure)} />}
        {failure === null && reason && <Notice text={t(`signIn.reason.${reason}`)} />}
        {step === "code" ? (
          <>
            <AppText>{t("signIn.codeSent", { email: form.texts.email })}</AppText>
            <FormField
              form={form}
              name="code"
              label={t("signIn.code")}
              keyboardType="number-pad"
              autoComplete="one-time-code"
              maxLength={CODE_LENGTH}
              autoFocus
              onSubmitEditing={handleSubmit}
            />
            <ActionButton
              outlined
              label={t("signIn.anotherCode")}
              onPress={() => handleStep("email")}
            />
          </>
        ) : (
          <FormField
            form={form}
            name="email"
            label={t("signIn.email")}
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={step === "email" ? handleSubmit : undefined}
          />
        )}
        {step === "email" && (
          <ActionButton
            outlined
            label={t("signIn.usePassword")}
            onPress={() => handleStep("password")}
          />
        )}
        {step === "password" && (
          <>
            <FormField
              form={form}
              name="password"
              label={t("signIn.password")}
              secureTextEntry
              autoComplete="current-password"
              autoCapitalize="none"
              onSubmitEditing={handleSubmit}
            />
            <ActionButton
              outlined
              label={t("signIn.useCode")}
              onPress={() => handleStep("email")}
            />
          </>
        )}
        <Section>
          <LanguageRow
            value={i18n.language}
            onChange={(language) => dispatch(changeLanguage(language))}
          />
        </Section>
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  brand: { alignItems: "center", gap: space.tight, paddingVertical: space.large },
});
