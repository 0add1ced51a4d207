import { CODE_LIFETIME_MINUTES } from "@crewline/functions/domain/accounts/signInCode";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import BrandedScreen from "~/components/BrandedScreen";
import Button from "~/components/Button";
import { useToast } from "~/components/FeedbackProvider";
import Text from "~/components/Text";
import CodeForm from "~/containers/CodeForm";
import PasswordForm from "~/containers/PasswordForm";
import useServices from "~/hooks/useServices";
import { createThemedStyles } from "~/theme";

/** Signs in with the mailed code. A password reset asks for the new password in between. */
export default function SignInCode({ navigation, route }) {
  const { email, isPasswordReset } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const { signInWithToken, setPassword } = useServices().signIn.getState();
  const [resetToken, setResetToken] = useState(null);

  async function resetPassword(password) {
    await signInWithToken(resetToken);
    // Signing in unmounts this screen, so the result goes to a toast.
    const messageKey = await setPassword(password).then(
      () => "signIn.password.saved",
      () => "signIn.password.notSaved",
    );
    showToast(t(messageKey));
  }

  return (
    <BrandedScreen
      background="surface"
      contentStyle={styles.content}
      testID="sign-in-code-screen"
    >
      <Text variant="headline" role="heading">
        {t(resetToken ? "signIn.password.resetTitle" : "signIn.code.title")}
      </Text>
      {resetToken ? (
        <PasswordForm
          submitLabel={t("signIn.password.saveAndSignIn")}
          onSubmit={resetPassword}
        />
      ) : (
        <>
          <View>
            <Text variant="title">{email}</Text>
            <Text color="secondary">
              {t("signIn.code.instructions", {
                minutes: CODE_LIFETIME_MINUTES,
              })}
            </Text>
          </View>
          <CodeForm
            email={email}
            submitLabel={t(
              isPasswordReset ? "common.continue" : "signIn.submit",
            )}
            onVerified={isPasswordReset ? setResetToken : signInWithToken}
          />
        </>
      )}
      <Button
        variant="text"
        icon="arrow-left"
        label={t("signIn.back")}
        onPress={() => navigation.goBack()}
        testID="back-to-sign-in"
      />
      {resetToken ? null : (
        <Text variant="caption" align="center">
          {t("signIn.code.noMail")}
        </Text>
      )}
    </BrandedScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.lg, padding: spacing.xl },
}));
