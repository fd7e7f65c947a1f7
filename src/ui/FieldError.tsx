import { AppText } from './AppText';

/** The validation message of a field. Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="captionMedium" color="error">
      {message}
    </AppText>
  );
}
