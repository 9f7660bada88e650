import { type ReactNode, useEffect, useState } from "react";
import { MIN_PASSPHRASE_LENGTH } from "@/domain/backup/passphrase";
import type { PassphraseForm } from "@/hooks/backup/usePassphraseForm";
import { TextButton } from "@/ui/Button";
import { revealFirstError } from "@/ui/errorReveal";
import { FormText } from "@/ui/FormText";
import { Row } from "@/ui/Layout";

interface Props {
  form: PassphraseForm;
  /** Further small actions, beside the one that shows the passphrase. */
  children?: ReactNode;
}

export function PassphraseFields({ form, children }: Props): ReactNode {
  const { isNew, control, focusRepeated, submit } = form;
  const [isShown, setIsShown] = useState(false);
  // The fields are away while a passphrase is tried, and may come back with an error.
  useEffect(() => revealFirstError(), []);
  // `autoComplete` is what has a password manager offer to fill the field, on both systems.
  const secret = {
    control,
    autoComplete: isNew ? "new-password" : "current-password",
    secureTextEntry: !isShown,
    autoCapitalize: "none",
    autoCorrect: false,
  } as const;
  return (
    <>
      <FormText
        {...secret}
        name="passphrase"
        affects={["repeated"]}
        label={isNew ? "New passphrase" : "Passphrase"}
        hint={
          isNew
            ? `At least ${MIN_PASSPHRASE_LENGTH} characters. Four unrelated words are hard to guess.`
            : undefined
        }
        returnKeyType={isNew ? "next" : "done"}
        submitBehavior={isNew ? "submit" : "blurAndSubmit"}
        onSubmitEditing={isNew ? focusRepeated : () => void submit()}
      />
      {isNew && (
        <FormText
          {...secret}
          name="repeated"
          label="Type it again"
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
      )}
      <Row gap="screen" wrap>
        <TextButton
          label={isShown ? "Hide passphrase" : "Show passphrase"}
          onPress={() => setIsShown(!isShown)}
        />
        {children}
      </Row>
    </>
  );
}
