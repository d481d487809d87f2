import type { ReactElement } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { useHome } from '@/hooks/home/use-home';
import type { Schema } from '@/types/api';

interface UserViewProps {
  children: (user: Schema<'User'>) => ReactElement;
}

/** Reads the user from Home's query, which every launch loads and stores for offline use. */
export function UserView({ children: renderUser }: UserViewProps): ReactElement {
  const homeQuery = useHome();
  return <QueryView query={homeQuery}>{({ user }) => user && renderUser(user)}</QueryView>;
}
