import { Button, type ButtonProps } from './button';
import { Notice } from './notice';

/** A form's footer: the reason that the last save failed, if any, above its main button. */
export function SubmitButton({ errorMessage, ...button }: ButtonProps & { errorMessage?: string }) {
  return (
    <>
      {!!errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button {...button} />
    </>
  );
}
