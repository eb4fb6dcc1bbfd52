import {LIMITS} from 'domain/limits';

/** Translates the `message` of a form error, which domain/schemas defines. */
export function describeValidation(t, message) {
  return t([`validation.${message}`, 'validation.invalid'], LIMITS);
}
