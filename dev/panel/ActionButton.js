import {useState} from 'react';

/** Ignores presses while `onPress` is pending, and shows its error. */
export function ActionButton({label, onPress}) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function handleClick() {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await onPress();
    } catch (error) {
      setErrorMessage(error.message);
    } finally {
      setIsPending(false);
    }
  }

  return (
    <>
      <button
        type="button"
        className="action"
        aria-disabled={isPending}
        onClick={isPending ? undefined : handleClick}>
        {label}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
