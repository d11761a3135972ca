import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { NavigationRow } from '../../components/NavigationRow';
import { useUsernameSuggestions } from './useUsernameAvailability';

interface UsernameSuggestionsProps {
  takenUsername: string;
  onSelect: (username: string) => void;
}

export function UsernameSuggestions({
  takenUsername,
  onSelect,
}: UsernameSuggestionsProps): ReactNode {
  const suggestions = useUsernameSuggestions(takenUsername);
  if (suggestions.length === 0) return null;

  return (
    <Group title="Available names">
      {suggestions.map((username) => (
        <NavigationRow key={username} label={username} onPress={() => onSelect(username)} />
      ))}
    </Group>
  );
}
