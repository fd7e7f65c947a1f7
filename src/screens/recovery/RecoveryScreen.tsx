import { Button } from '../../ui/Button';

interface RecoveryScreenProps {
  cause: 'unreadable' | 'newerFormat' | 'renderError';
  onRetry: () => void;
}

export function RecoveryScreen({ onRetry }: RecoveryScreenProps) {
  return <Button label="Try again" onPress={onRetry} />;
}
