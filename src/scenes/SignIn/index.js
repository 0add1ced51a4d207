import { EMAIL_SCHEMA } from "@crewline/functions/domain/accounts/accountSchemas";
import normalizeEmail from "@crewline/functions/domain/accounts/normalizeEmail";
import { createObjectSchema } from "@crewline/functions/domain/schemaParts";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import FieldError from "~/components/FieldError";
import FormTextField from "~/components/FormTextField";
import { EMAIL_INPUT_PROPS } from "~/components/FormTextField/inputProps";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import useSchemaForm from "~/hooks/useSchemaForm";
import useServices from "~/hooks/useServices";
import { createThemedStyles } from "~/theme";

import Hero, { getHeroColor } from "./Hero";

const SCHEMA = createObjectSchema({
  email: EMAIL_SCHEMA,
  password: { type: "string", minLength: 1 },
});

export default function SignIn({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { session, signIn } = useServices();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { email: "", password: "" },
    fieldsByReason: { wrongCredentials: "password" },
    onSubmit: ({ email, password }) =>
      session.getState().signInWithPassword(email, password),
  });

  async function requestCode({ isPasswordReset }) {
    form.clearErrors();
    if (!(await form.trigger("email", { shouldFocus: true }))) {
      return;
    }
    const email = normalizeEmail(form.getValues("email"));
    try {
      await signIn.getState().requestCode(email);
      navigation.navigate("SignInCode", { email, isPasswordReset });
    } catch (error) {
      form.showError(error);
    }
  }

  return (
    <Screen
      isScrollable
      background="surface"
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
      contentStyle={styles.content}
      testID="sign-in-screen"
    >
      <Hero />
      <View style={styles.form}>
        <Text variant="headline" role="heading">
          {t("signIn.title")}
        </Text>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t("signIn.email")}
          invalidMessage={t("signIn.invalidEmail")}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
          testID="sign-in-email"
        />
        <View>
          <FormTextField
            control={form.control}
            name="password"
            label={t("signIn.passwordLabel")}
            invalidMessage={t("signIn.missingPassword")}
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
            testID="sign-in-password"
          />
          <Button
            variant="text"
            isCompact
            label={t("signIn.forgotPassword")}
            onPress={() => requestCode({ isPasswordReset: true })}
            style={styles.forgotPassword}
            testID="forgot-password"
          />
        </View>
        <FieldError message={form.formError} />
        <Button
          label={t("signIn.submit")}
          onPress={form.submitForm}
          isLoading={form.isSubmitting}
          testID="sign-in-submit"
        />
        <Button
          variant="tonal"
          label={t("signIn.requestCode")}
          onPress={() => requestCode({ isPasswordReset: false })}
          testID="request-code"
        />
        <Text variant="caption" align="center" style={styles.footnote}>
          {t("signIn.noAccount")}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, dark, radii, spacing }) => ({
  statusBar: { backgroundColor: getHeroColor({ colors, dark }) },
  content: { gap: 0, padding: 0 },
  form: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  forgotPassword: {
    alignSelf: "flex-end",
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  footnote: { marginTop: spacing.md },
}));
