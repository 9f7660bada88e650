import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { type Control, useForm } from "react-hook-form";
import {
  choosePassphraseSchema,
  enterPassphraseSchema,
  type PassphraseInput,
} from "@/domain/backup/passphrase";
import { revealFirstError } from "@/ui/errorReveal";

/** Does the work that a passphrase is for, and calls `onWrong` if it is not the right one. */
export type TryPassphrase = (passphrase: string, onWrong: () => void) => unknown;

export interface PassphraseForm {
  /** A new one is typed twice. */
  isNew: boolean;
  control: Control<PassphraseInput>;
  focusRepeated: () => void;
  submit: () => Promise<void>;
  clear: () => void;
}

export function usePassphraseForm(isNew: boolean, tryPassphrase: TryPassphrase): PassphraseForm {
  const { control, handleSubmit, reset, setError, setFocus } = useForm<PassphraseInput>({
    resolver: standardSchemaResolver(isNew ? choosePassphraseSchema : enterPassphraseSchema),
    defaultValues: { passphrase: "", repeated: "" },
  });

  function sayItIsWrong(): void {
    setError("passphrase", { message: "That is not the passphrase. Check it and try again." });
  }

  async function submit(): Promise<void> {
    await handleSubmit(({ passphrase }) => tryPassphrase(passphrase, sayItIsWrong))();
    revealFirstError();
  }

  return {
    isNew,
    control,
    focusRepeated: () => setFocus("repeated"),
    submit,
    clear: () => reset(),
  };
}
