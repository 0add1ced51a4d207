import { findPhoneNumbers } from "@crewline/functions/domain/chat/findPhoneNumbers";
import { Fragment, useMemo } from "react";

import Text from "~/components/Text";
import useCompany from "~/hooks/useCompany";
import { createThemedStyles } from "~/theme";

import useDialNumber from "~/hooks/useDialNumber";

/** The text as typed, with each phone number as a link to the dialler. */
export default function MessageText({ text }) {
  const styles = useStyles();
  const { countryCode } = useCompany();
  const dialNumber = useDialNumber();
  const matches = useMemo(
    () => findPhoneNumbers(text, countryCode),
    [countryCode, text],
  );

  return (
    <Text testID="bubble-text">
      {matches.map(({ startIndex, endIndex, phoneNumber }, index) => (
        <Fragment key={startIndex}>
          {text.slice(matches[index - 1]?.endIndex ?? 0, startIndex)}
          <Text
            role="link"
            color="primary"
            weight="semiBold"
            onPress={() => dialNumber(phoneNumber)}
            style={styles.link}
          >
            {text.slice(startIndex, endIndex)}
          </Text>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.endIndex ?? 0)}
    </Text>
  );
}

const useStyles = createThemedStyles(() => ({
  link: { textDecorationLine: "underline" },
}));
