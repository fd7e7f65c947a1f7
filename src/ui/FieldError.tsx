import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** The validation message of a field. Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="captionMedium" color="error">
      {message}
    </AppText>
  );
}
