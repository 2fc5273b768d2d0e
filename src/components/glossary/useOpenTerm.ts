import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes the term, so that Back returns to exactly where the reader was. */
export function useOpenTerm(id: string): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.push('Term', { id }));
}
