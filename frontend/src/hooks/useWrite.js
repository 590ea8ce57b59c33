import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useUserData } from './useUserData';

/** A function that makes a write. If its form is out of sight by then, the outcome is told app-wide. */
export function useWrite(kind) {
  const { writer } = useUserData();
  const navigation = useNavigation();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return (input) => writer.send(kind, input, () => isMounted.current && navigation.isFocused());
}
